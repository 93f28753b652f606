import { EMULATOR_PROJECT_ID } from './emulatorProject';
import { getPorts, LOOPBACK_HOST, type Ports } from './ports';

export function readPortOffset(): number {
  const text = process.env.SORREL_PORT_OFFSET ?? '0';
  if (!/^\d{1,4}$/.test(text)) {
    throw new RangeError(`SORREL_PORT_OFFSET must be 0..9999, got "${text}"`);
  }
  return Number(text);
}

export function readPorts(): Ports {
  return getPorts(readPortOffset());
}

/** The variables that point the Admin SDK at the emulators and keep its traffic on loopback. */
export function getEmulatorVariables(): Record<string, string> {
  const ports = readPorts();
  return {
    GCLOUD_PROJECT: EMULATOR_PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    METADATA_SERVER_DETECTION: 'none',
    GCE_METADATA_HOST: `${LOOPBACK_HOST}:${ports.metadata}`,
  };
}
