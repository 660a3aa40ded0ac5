export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The only source of the time. Local mode can move it, and it keeps ticking from there. */
export class Clock {
  offsetMs = 0;

  now(): Date {
    return this.after(0);
  }

  after(ms: number): Date {
    return new Date(Date.now() + this.offsetMs + ms);
  }

  set(now: Date): void {
    this.offsetMs = now.getTime() - Date.now();
  }
}
