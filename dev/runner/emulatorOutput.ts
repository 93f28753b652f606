import { stripVTControlCharacters } from 'node:util';

type EmulatorLineKind = 'functionsLoaded' | 'ready' | 'routine' | 'message';

// Lines that every healthy run prints. firebase-debug.log keeps them.
const ROUTINE_PATTERNS = [
  /^(i|✔) /,
  /^[┌├│└]/,
  /^\s*(Serving at port|Emulator Hub host|Other reserved ports|Issues\? Report)/,
  /The Emulator UI is not starting/,
  /drop support for Java version/,
  /Env variable override detected/,
  /outdated version of firebase-functions/,
  /requested "node" version/,
  /running multiple instances of the emulator suite/,
  /Callable request verification passed/,
];

export function classifyEmulatorLine(line: string): EmulatorLineKind {
  const text = stripVTControlCharacters(line);
  if (text.includes('Loaded functions definitions from source')) {
    return 'functionsLoaded';
  }
  // The CLI prints this even when the functions failed to load.
  if (text.includes('All emulators ready')) {
    return 'ready';
  }
  const isRoutine = ROUTINE_PATTERNS.some(pattern => pattern.test(text));
  return isRoutine ? 'routine' : 'message';
}
