/** Logs only the error's name, because a message can quote personal data. */
export function logFailure(operationName: string, error: unknown): void {
  const errorName = error instanceof Error ? error.name : typeof error;
  console.warn(`${operationName} failed with ${errorName}`);
}
