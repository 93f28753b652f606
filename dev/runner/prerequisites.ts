import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { readPorts } from '../nodeEnvironment';
import { LOOPBACK_HOST, type Ports } from '../ports';

const POLL_INTERVAL_MS = 200;

const INSTALL_HINTS = {
  firebase: 'Install it with: npm install --global firebase-tools@14',
  java: 'Install Java 17 or later for the Firestore emulator.',
  chromium: 'Install Chromium, or set CHROMIUM_PATH to a Chrome executable.',
};

/** Throws a one-line installation hint when the command is not on PATH. */
export function findExecutable(command: keyof typeof INSTALL_HINTS): string {
  const result = spawnSync('which', [command], { encoding: 'utf8' });
  if (result.status !== 0) {
    throw new Error(`${command} is not on PATH. ${INSTALL_HINTS[command]}`);
  }
  return result.stdout.trim();
}

export function findChromium(): string {
  return process.env.CHROMIUM_PATH ?? findExecutable('chromium');
}

export async function assertPortsFree(names: (keyof Ports)[]): Promise<void> {
  for (const name of names) {
    const port = readPorts()[name];
    if (await isPortListening(port)) {
      throw new Error(
        `Port ${port} (${name}) is in use. Stop its process, or set SORREL_PORT_OFFSET to another multiple of 100.`,
      );
    }
  }
}

export async function waitForPort(port: number): Promise<void> {
  while (!(await isPortListening(port))) {
    await sleep(POLL_INTERVAL_MS);
  }
}

async function isPortListening(port: number): Promise<boolean> {
  const socket = connect(port, LOOPBACK_HOST);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}
