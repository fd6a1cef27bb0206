// Hermes cannot be trusted with Intl time zones, so the EU's daylight-saving rule (in force since 1996) is
// written out here and tested against Node's Intl.

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** A calendar day, as YYYY-MM-DD. */
export type CalendarDate = string;

function lastSundayAtOneUtc(year: number, monthIndex: number): number {
  const lastDay = new Date(Date.UTC(year, monthIndex + 1, 0, 1));
  return lastDay.getTime() - lastDay.getUTCDay() * DAY;
}

function berlinOffset(instant: number): number {
  const year = new Date(instant).getUTCFullYear();
  const isSummer = instant >= lastSundayAtOneUtc(year, 2) && instant < lastSundayAtOneUtc(year, 9);
  return isSummer ? 2 * HOUR : HOUR;
}

function wallClock(instant: Date): string {
  return new Date(instant.getTime() + berlinOffset(instant.getTime())).toISOString();
}

export function berlinDate(instant: Date): CalendarDate {
  return wallClock(instant).slice(0, 10);
}

/** As HH:MM. */
export function berlinTime(instant: Date): string {
  return wallClock(instant).slice(11, 16);
}

export function berlinDayStart(date: CalendarDate): Date {
  const asUtc = Date.parse(date);
  return new Date(asUtc - berlinOffset(asUtc - HOUR));
}

/** The end is exclusive; a day lasts 23, 24 or 25 hours. */
export function berlinDayBounds(date: CalendarDate): { start: Date; end: Date } {
  return { start: berlinDayStart(date), end: berlinDayStart(addDays(date, 1)) };
}

export function addDays(date: CalendarDate, days: number): CalendarDate {
  return new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);
}

/** 0 is Sunday. */
export function weekday(date: CalendarDate): number {
  return new Date(date).getUTCDay();
}
