/** The `Date` header has a resolution of one second and arrives after the network latency. */
const MEASUREMENT_TOLERANCE_MS = 2_000;

let offsetMs = 0;

/** Returns the server's current time in epoch milliseconds, even if the phone's clock is wrong. */
export function getServerNow(): number {
  return Date.now() + offsetMs;
}

/** Converts a server instant to what the phone's clock will read at that moment. */
export function toPhoneTime(serverTimeMs: number): Date {
  return new Date(serverTimeMs - offsetMs);
}

/** Updates the offset from a response's `Date` header. Changes within the tolerance are noise. */
export function synchronizeServerClock(dateHeader: string): void {
  const measuredOffsetMs = Date.parse(dateHeader) - Date.now();
  if (Math.abs(measuredOffsetMs - offsetMs) > MEASUREMENT_TOLERANCE_MS) {
    offsetMs = measuredOffsetMs;
  }
}
