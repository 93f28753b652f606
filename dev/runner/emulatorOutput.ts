import { stripVTControlCharacters } from 'node:util';

type EmulatorLineKind = 'functionsLoaded' | 'ready' | 'routine' | 'message';

// Lines that every healthy run prints. firebase-debug.log keeps them.
const ROUTINE_PATTERNS = [/^(i|✔) /, /^[┌├│└]/];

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
