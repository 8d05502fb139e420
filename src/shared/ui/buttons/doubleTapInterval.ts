/** A second tap at the same position within this time belongs to the first, whichever control it lands on. */
export const DOUBLE_TAP_INTERVAL_MS = 500;
