const INITIAL_DELAY_MS = 2_000;
const JITTER_FRACTION = 0.25;

/**
 * Returns the delay after `failureCount` consecutive failures. The jitter
 * keeps phones that lost the server together from retrying together.
 */
export const getBackoffDelayMs = (failureCount, maxDelayMs) =>
  Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), maxDelayMs) *
  (1 - Math.random() * JITTER_FRACTION);
