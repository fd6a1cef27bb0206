import { addDays, berlinDate, weekday, type CalendarDate } from './berlin-time.ts';

const FIXED_HOLIDAYS = ['01-01', '05-01', '10-03', '12-25', '12-26'];
/** Good Friday, Easter Monday, Ascension Day and Whit Monday. */
const HOLIDAYS_AFTER_EASTER = [-2, 1, 39, 50];

/** Gauss's formula in Lichtenberg's form. */
function easterSunday(year: number): CalendarDate {
  const century = Math.floor(year / 100);
  const skippedLeapDays = Math.floor((3 * century + 3) / 4);
  const moonShift = 15 + skippedLeapDays - Math.floor((8 * century + 13) / 25);
  const moonCycle = year % 19;
  const moonSeed = (19 * moonCycle + moonShift) % 30;
  const fullMoon = 21 + moonSeed - Math.floor((moonSeed + Math.floor(moonCycle / 11)) / 29);
  const firstSunday = 7 - ((year + Math.floor(year / 4) + 2 - skippedLeapDays) % 7);
  return addDays(`${year}-03-01`, fullMoon + 6 - ((fullMoon - firstSunday) % 7));
}

/** Monday to Friday, except the holidays that all of Germany keeps. */
export function isWorkingDay(date: CalendarDate): boolean {
  if (weekday(date) % 6 === 0 || FIXED_HOLIDAYS.includes(date.slice(5))) return false;
  const easter = easterSunday(Number(date.slice(0, 4)));
  return !HOLIDAYS_AFTER_EASTER.some((days) => addDays(easter, days) === date);
}

export function addWorkingDays(date: CalendarDate, workingDays: number): CalendarDate {
  let day = date;
  for (let left = workingDays; left > 0;) {
    day = addDays(day, 1);
    if (isWorkingDay(day)) left -= 1;
  }
  return day;
}

export interface DeliveryDays {
  min: number;
  max: number;
}

/** An order travels in one parcel, so its slowest item sets the dates. */
export function estimateDelivery(
  orderedAt: Date,
  items: readonly DeliveryDays[],
): { earliest: CalendarDate; latest: CalendarDate } {
  const today = berlinDate(orderedAt);
  return {
    earliest: addWorkingDays(today, Math.max(0, ...items.map((days) => days.min))),
    latest: addWorkingDays(today, Math.max(0, ...items.map((days) => days.max))),
  };
}
