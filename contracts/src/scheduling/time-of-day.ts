/** Minutes since midnight of `HH:mm`. */
export function parseTimeOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** `HH:mm`. The end of the day, 1440, is `00:00`. */
export function toTimeOfDay(minuteOfDay: number): string {
  return new Date(minuteOfDay * 60_000).toISOString().slice(11, 16);
}
