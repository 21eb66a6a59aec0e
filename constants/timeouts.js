/** Defaults of `config.timeouts`, in milliseconds. */
export const DEFAULT_TIMEOUTS = {
  request: 15_000,
  longRequest: 120_000,
  probe: 5_000,
  reconnectBackoff: [1_000, 2_000, 5_000, 10_000],
  outboxBackoff: [1_000, 4_000],
  cacheWrite: 1_000,
  typingDebounce: 200,
  resendCode: 30_000,
  toast: 5_000,
};
