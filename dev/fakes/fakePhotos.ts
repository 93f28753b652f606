const BACKGROUND_HUES = [215, 160, 30, 265];

/**
 * Returns a portrait silhouette as an SVG data URI. `photoIndex` selects the
 * background hue and makes each URI distinct.
 */
export function createFakePhotoUri(photoIndex: number): string {
  const hue = BACKGROUND_HUES[photoIndex % BACKGROUND_HUES.length];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" id="fake-photo-${photoIndex}" width="900" height="1200" viewBox="0 0 90 120">
    <linearGradient id="background" x2="0" y2="1">
      <stop stop-color="hsl(${hue} 20% 65%)"/>
      <stop offset="1" stop-color="hsl(${hue} 20% 33%)"/>
    </linearGradient>
    <rect width="90" height="120" fill="url(#background)"/>
    <circle cx="45" cy="42" r="12" fill="#fff"/>
    <path d="M21 80v-6c0-8 14-13 24-13s24 5 24 13v6z" fill="#fff"/>
  </svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}
