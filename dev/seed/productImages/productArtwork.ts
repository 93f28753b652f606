export const IMAGE_SIZE = 720;

export interface Artwork {
  container: keyof typeof CONTAINERS;
  titleLines: [string, string];
  packSize: string;
  color: string;
  accentColor: string;
  backgroundColor: string;
}

interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

interface Container {
  outlinePath: string;
  /** The lid, seal or flap, as SVG. */
  closure: string;
  label: Box;
}

const PAPER_COLOR = '#FFFBF2';

function drawLid({ x, y, width, height }: Box): string {
  const rectangle = `x="${x}" y="${y}" width="${width}" height="${height}" rx="12"`;
  return `<rect ${rectangle} fill="${PAPER_COLOR}"/>
    <path d="M${x + 14} ${y + height / 2}h${width - 26}" stroke="#000" stroke-opacity=".08" stroke-width="${height - 20}" stroke-dasharray="3 9"/>
    <rect ${rectangle} fill="url(#shading)"/>`;
}

const CONTAINERS = {
  bottle: {
    outlinePath:
      'M290 170h140v22c0 20 62 20 62 84v300q0 36-36 36H264q-36 0-36-36V276c0-64 62-64 62-84z',
    closure: drawLid({ x: 272, y: 110, width: 176, height: 68 }),
    label: { x: 228, y: 292, width: 264, height: 272 },
  },
  tub: {
    outlinePath:
      'M200 220h320q14 14 14 40v312q0 40-40 40H226q-40 0-40-40V260q0-26 14-40z',
    closure: drawLid({ x: 188, y: 162, width: 344, height: 64 }),
    label: { x: 186, y: 284, width: 348, height: 276 },
  },
  pouch: {
    outlinePath:
      'M200 116h320q14 0 14 14c-8 150 14 330-10 456q-4 26-34 26H230q-30 0-34-26c-24-126-2-306-10-456q0-14 14-14z',
    closure:
      '<path d="M188 152h344M188 178h344" stroke="#fff" stroke-opacity=".28" stroke-width="4"/>',
    label: { x: 226, y: 258, width: 268, height: 284 },
  },
  carton: {
    outlinePath: 'M232 150h256l28 36v418q0 8-8 8H212q-8 0-8-8V186z',
    closure:
      '<path d="M232 150h256l28 36H204z" fill="#fff" fill-opacity=".35"/>',
    label: { x: 204, y: 270, width: 312, height: 284 },
  },
} satisfies Record<string, Container>;

function drawLabel({ x, y, width, height }: Box, artwork: Artwork): string {
  const { titleLines, packSize, color, accentColor } = artwork;
  return `<svg x="${x}" y="${y}" width="${width}" height="${height}" text-anchor="middle" font-family="Literata" fill="${color}">
    <rect width="100%" height="100%" fill="${PAPER_COLOR}"/>
    <ellipse cx="15%" cy="${height + 22}" rx="65%" ry="74" fill="${accentColor}" opacity=".5"/>
    <ellipse cx="90%" cy="${height + 30}" rx="70%" ry="74" fill="${accentColor}"/>
    <path transform="translate(${width / 2} 44)" d="M0 0q-12-20-34-18q20 6 34 28q14-22 34-28q-22-2-34 18z"/>
    <text x="50%" y="78" font-size="16" letter-spacing="4">LARKMEAD</text>
    <text x="50%" y="130" font-size="35">${titleLines[0]}</text>
    <text x="50%" y="169" font-size="35">${titleLines[1]}</text>
    <text x="50%" y="203" font-size="18" opacity=".8">${packSize}</text>
  </svg>`;
}

function drawSprig(transform: string, color: string): string {
  const leafPath = 'M0 0q-4-46 40-66q10 46-40 66z';
  const leaves = [-40, -95, -150].map(
    y => `<path transform="translate(0 ${y})" d="${leafPath}"/>
      <path transform="translate(0 ${y - 24}) scale(-1 1)" d="${leafPath}"/>`,
  );
  return `<g transform="${transform}" fill="${color}">
    <path d="M0 0v-176" stroke="${color}" stroke-width="4"/>${leaves.join('')}
  </g>`;
}

/** Returns an SVG picture of the product's packaging. */
export function drawArtwork(artwork: Artwork): string {
  const { outlinePath, closure, label } = CONTAINERS[artwork.container];
  const { color, accentColor, backgroundColor } = artwork;
  return `<svg width="${IMAGE_SIZE}" height="${IMAGE_SIZE}">
    <linearGradient id="shading">
      <stop stop-opacity=".12"/>
      <stop offset=".08" stop-opacity="0"/>
      <stop offset=".08" stop-color="#fff" stop-opacity="0"/>
      <stop offset=".17" stop-color="#fff" stop-opacity=".2"/>
      <stop offset=".4" stop-color="#fff" stop-opacity="0"/>
      <stop offset=".7" stop-opacity="0"/>
      <stop offset="1" stop-opacity=".18"/>
    </linearGradient>
    <filter id="blur" y="-200%" height="500%"><feGaussianBlur stdDeviation="8"/></filter>
    <rect width="100%" height="100%" fill="${backgroundColor}"/>
    <circle cx="360" cy="350" r="280" fill="#fff" opacity=".45"/>
    <rect y="570" width="100%" height="150" fill="${backgroundColor}"/>
    <rect y="570" width="100%" height="150" fill="${accentColor}" opacity=".3"/>
    ${drawSprig('translate(232 590) rotate(-34) scale(1.05)', accentColor)}
    ${drawSprig('translate(496 590) rotate(36) scale(.85)', accentColor)}
    <ellipse cx="368" cy="612" rx="180" ry="13" fill="${color}" opacity=".35" filter="url(#blur)"/>
    <path d="${outlinePath}" fill="${color}"/>
    ${drawLabel(label, artwork)}
    <path d="${outlinePath}" fill="url(#shading)"/>
    ${closure}
  </svg>`;
}
