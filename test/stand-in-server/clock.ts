/** The server's clock. It follows Date.now() until it is frozen. */
export class Clock {
  private offsetMs = 0;
  private frozenAt: number | undefined;

  now(): number {
    if (this.frozenAt !== undefined) return this.frozenAt + this.offsetMs;
    // Clients order statuses by computed_at, so two reads of a running clock never tie.
    this.offsetMs += 1;
    return Date.now() + this.offsetMs;
  }

  advance(durationMs: number): void {
    this.offsetMs += durationMs;
  }

  freeze(timestamp: number): void {
    this.frozenAt = timestamp;
    this.offsetMs = 0;
  }
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

export function formatTimestamp(timestamp: number): string {
  return new Date(timestamp).toISOString();
}
