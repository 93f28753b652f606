/** SVG path data in a 100 × 100 box, painted in the order of these fields. */
interface IllustrationPaths {
  /** Outlined and filled with the surface color. */
  body: string;
  /** Outlined and filled with a green tint. */
  highlight: string;
  /** Stroked only. */
  lines: string;
}

export const ILLUSTRATION_PATHS = {
  basket: {
    body: 'M14 48h72l-8 36a8 8 0 0 1-8 6H30a8 8 0 0 1-8-6z',
    highlight: 'M12 38h76a5 5 0 0 1 0 12H12a5 5 0 0 1 0-12z',
    lines: 'M28 38l14-26M72 38L58 12M36 62l2 16M50 62v16M64 62l-2 16',
  },
  bowl: {
    body: 'M8 50h84c0 16-10 28-24 33v7H32v-7C18 78 8 66 8 50z',
    highlight: 'M20 50a14 14 0 0 1 18-15 15 15 0 0 1 26 1 13 13 0 0 1 16 14z',
    lines: 'M40 8c-4 4 4 7 0 11M58 8c-4 4 4 7 0 11M22 61c2 5 6 9 11 11',
  },
  calendar: {
    body: 'M12 38h76v42a10 10 0 0 1-10 10H22a10 10 0 0 1-10-10z',
    highlight: 'M22 18h56a10 10 0 0 1 10 10v10H12V28a10 10 0 0 1 10-10z',
    lines: 'M32 10v15M68 10v15M37 64l9 9 18-19',
  },
  camera: {
    body: 'M18 28h12l7-11h26l7 11h12a10 10 0 0 1 10 10v36a10 10 0 0 1-10 10H18A10 10 0 0 1 8 74V38a10 10 0 0 1 10-10z',
    highlight: 'M50 37a18 18 0 1 0 0 36 18 18 0 0 0 0-36z',
    lines: 'M77 41h2M41 55a9 9 0 0 1 9-9',
  },
  card: {
    body: 'M16 20h68a10 10 0 0 1 10 10v40a10 10 0 0 1-10 10H16A10 10 0 0 1 6 70V30a10 10 0 0 1 10-10z',
    highlight: 'M6 35h88v13H6z',
    lines: 'M19 65h20M70 65h11',
  },
  chat: {
    body: 'M22 14h56a14 14 0 0 1 14 14v30a14 14 0 0 1-14 14H44L24 89V72h-2A14 14 0 0 1 8 58V28a14 14 0 0 1 14-14z',
    highlight: 'M29 29h42a5 5 0 0 1 0 11H29a5 5 0 0 1 0-11z',
    lines: 'M26 54h30',
  },
  envelope: {
    body: 'M16 20h68a8 8 0 0 1 8 8v46a8 8 0 0 1-8 8H16a8 8 0 0 1-8-8V28a8 8 0 0 1 8-8z',
    highlight: 'M16 20h68a8 8 0 0 1 7 4L50 58 9 24a8 8 0 0 1 7-4z',
    lines: 'M22 70l12-11M78 70L66 59',
  },
  error: {
    body: 'M43 15a8 8 0 0 1 14 0l35 60a8 8 0 0 1-7 12H15a8 8 0 0 1-7-12z',
    highlight: 'M50 35a6 6 0 0 1 6 6l-2 17a4 4 0 0 1-8 0l-2-17a6 6 0 0 1 6-6z',
    lines: 'M50 72a1.5 1.5 0 1 0 0 3 1.5 1.5 0 0 0 0-3z',
  },
  heart: {
    body: 'M26 10h48a16 16 0 0 1 16 16v48a16 16 0 0 1-16 16H26a16 16 0 0 1-16-16V26a16 16 0 0 1 16-16z',
    highlight:
      'M50 76C32 64 23 54 23 43a14 14 0 0 1 27-7 14 14 0 0 1 27 7c0 11-9 21-27 33z',
    lines: 'M34 52h8l4-7 7 14 4-7h9',
  },
  lock: {
    body: 'M26 42h48a10 10 0 0 1 10 10v30a10 10 0 0 1-10 10H26a10 10 0 0 1-10-10V52a10 10 0 0 1 10-10z',
    highlight: 'M50 55a8 8 0 1 0 0 16 8 8 0 0 0 0-16z',
    lines: 'M31 42V28a19 19 0 0 1 38 0v14M50 71v9',
  },
  offline: {
    body: 'M28 74a20 20 0 0 1-2-40 25 25 0 0 1 48 4 18 18 0 0 1 0 36z',
    highlight: 'M50 56a17 17 0 1 0 0 34 17 17 0 0 0 0-34z',
    lines: 'M44 67l12 12M56 67L44 79',
  },
  parcel: {
    body: 'M12 29l38 19 38-19v43L50 92 12 72z',
    highlight: 'M50 9l38 20-38 19-38-19z',
    lines: 'M50 48v44M31 19l38 19v16M22 62l12 6',
  },
  scale: {
    body: 'M26 8h48a17 17 0 0 1 17 17v50a17 17 0 0 1-17 17H26A17 17 0 0 1 9 75V25A17 17 0 0 1 26 8z',
    highlight: 'M26 36c12-16 36-16 48 0l-9 11H35z',
    lines: 'M50 47l6-15',
  },
  search: {
    body: 'M43 10a33 33 0 1 0 0 66 33 33 0 0 0 0-66z',
    highlight: 'M30 56c-3-18 8-28 27-27 1 19-9 30-27 27z',
    lines: 'M67 67l23 23M30 56l15-15',
  },
  sprout: {
    body: 'M26 60h48l-6 26a7 7 0 0 1-7 6H39a7 7 0 0 1-7-6z',
    highlight:
      'M50 44C32 46 20 38 18 20c20-2 31 6 32 24zM50 38C50 18 62 8 84 9c-1 21-13 31-34 29z',
    lines: 'M50 36v24M21 60h58',
  },
  success: {
    body: 'M50 8a42 42 0 1 0 0 84 42 42 0 0 0 0-84z',
    highlight: 'M50 20a30 30 0 1 0 0 60 30 30 0 0 0 0-60z',
    lines: 'M37 51l9 9 18-19',
  },
  timer: {
    body: 'M50 8a42 42 0 1 0 0 84 42 42 0 0 0 0-84z',
    highlight: 'M50 50V21a29 29 0 0 1 25 43z',
    lines: 'M20 50h5M50 75v5M29 29l3 3M29 71l3-3',
  },
} satisfies Record<string, IllustrationPaths>;

export type IllustrationName = keyof typeof ILLUSTRATION_PATHS;
