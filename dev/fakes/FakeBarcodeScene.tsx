import type { ReactElement } from 'react';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

// The 95 modules of EAN-13 5010029000016; 1 is a bar.
const BARCODE_MODULES =
  '10100011010110011010011100011010010011001011101010111001011100101110010111001011001101010000101';
const MODULE_WIDTH = 1.8;
const BARS = [...BARCODE_MODULES.matchAll(/1+/g)].map(match => ({
  x: 109.5 + match.index * MODULE_WIDTH,
  width: match[0].length * MODULE_WIDTH,
}));

/** A product label in a dark room, centred 37% from the top. */
export function FakeBarcodeScene(): ReactElement {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 390 844"
      preserveAspectRatio="xMidYMid slice"
    >
      <Defs>
        <RadialGradient id="fakeCameraVignette" cx="50%" cy="45%" r="70%">
          <Stop offset="0" stopColor="#475569" />
          <Stop offset="1" stopColor="#0f172a" />
        </RadialGradient>
      </Defs>
      <Rect width={390} height={844} fill="url(#fakeCameraVignette)" />
      <Rect x={95} y={260} width={200} height={100} rx={6} fill="#e2e8f0" />
      {BARS.map(({ x, width }) => (
        <Rect key={x} x={x} y={273} width={width} height={74} fill="#0f172a" />
      ))}
    </Svg>
  );
}
