const FIRST_PORT = 15000;
const DEFAULT_METRO_PORT = 8081;

/** Added to the offset by `npm test`, so that it can run beside `npm run dev`. */
export const TEST_PORT_OFFSET = 50;

export const LOOPBACK_HOST = '127.0.0.1';

export interface Ports {
  preview: number;
  backoffice: number;
  auth: number;
  firestore: number;
  firestoreWebsocket: number;
  functions: number;
  hub: number;
  logging: number;
  eventarc: number;
  tasks: number;
  /** Never bound: Google's SDKs get it as their metadata server, so they stay on loopback. */
  metadata: number;
  metro: number;
}

export function getPorts(portOffset: number): Ports {
  const firstPort = FIRST_PORT + portOffset;
  return {
    preview: firstPort,
    backoffice: firstPort + 1,
    auth: firstPort + 2,
    firestore: firstPort + 3,
    firestoreWebsocket: firstPort + 4,
    functions: firstPort + 5,
    hub: firstPort + 6,
    logging: firstPort + 7,
    eventarc: firstPort + 8,
    tasks: firstPort + 9,
    metadata: firstPort + 10,
    metro: DEFAULT_METRO_PORT + portOffset,
  };
}

/** Browsers and phones have no SORREL_PORT_OFFSET; the port that served their code implies it. */
export function inferPorts(
  server: 'preview' | 'backoffice' | 'metro',
  serverPort: number,
): Ports {
  return getPorts(serverPort - getPorts(0)[server]);
}

export function getLoopbackUrl(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}
