import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { onRequest } from 'firebase-functions/https';
import type { HttpsFunction } from 'firebase-functions/https';
import type { Clock } from '../../functions/src/dependencies';
import { STATE_DIRECTORY } from './stateDirectory';

const OFFSET_PATH = join(STATE_DIRECTORY, 'clock-offset-ms');

/** The system time plus the offset last sent to setClockOffset. */
export const devClock: Clock = {
  getNowMs: () => Date.now() + readOffsetMs(),
};

/** Handles POST /setClockOffset?offsetMs=N from the preview's clock control. */
export function createSetClockOffsetFunction(): HttpsFunction {
  return onRequest({ cors: true }, (request, response) => {
    const offsetMs = Number(request.query.offsetMs);
    if (!Number.isInteger(offsetMs)) {
      response.status(400).send('offsetMs must be an integer');
      return;
    }
    mkdirSync(STATE_DIRECTORY, { recursive: true });
    writeFileSync(OFFSET_PATH, String(offsetMs));
    response.status(204).end();
  });
}

function readOffsetMs(): number {
  return existsSync(OFFSET_PATH)
    ? Number(readFileSync(OFFSET_PATH, 'utf8'))
    : 0;
}
