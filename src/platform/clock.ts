export interface Clock {
  /** Wall-clock time in epoch milliseconds. It can move backwards. */
  getNowMs(): number;
}
