/**
 * For tests whose components are updated by real sockets, at times that no
 * act() scope can enclose. Explicit act() calls still work. Call it at the top
 * level, so that it runs after Testing Library's beforeAll has set the flag.
 */
export function disableActEnvironment(): void {
  beforeAll(() => {
    Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  });
}
