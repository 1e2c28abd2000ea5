/** The only source of time: nothing reads the system's clock or SQL's `now()` directly. */
export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

export const secondMs = 1000;
export const minuteMs = 60 * secondMs;
export const hourMs = 60 * minuteMs;
export const dayMs = 24 * hourMs;

export const later = (instant: Date, ms: number) => new Date(instant.getTime() + ms);
