import type { Unsubscribe } from './Unsubscribe';

export interface Clock {
  /** Epoch milliseconds by the device's wall clock, which the user can move in either direction. */
  getNowMs(): number;
  /** The current IANA zone name, or a fixed offset such as `GMT+05:30`. */
  getTimeZone(): string;
  /** Calls `listener` at the start of each minute, and on each return to the foreground. */
  onTick(listener: () => void): Unsubscribe;
}
