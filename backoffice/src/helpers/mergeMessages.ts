/**
 * Extends latest, the listener's window, with the loaded messages that precede it.
 * Without an overlap the loaded messages are dropped, because a gap may follow them.
 */
export function mergeMessageWindow<T extends { id: string }>(
  loaded: T[],
  latest: T[],
): T[] {
  const overlapIndex = loaded.findIndex(
    message => message.id === latest[0]?.id,
  );
  return overlapIndex === -1
    ? latest
    : [...loaded.slice(0, overlapIndex), ...latest];
}
