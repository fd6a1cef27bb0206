import type { CalendarDate } from './berlin-time.ts';

export const LANGUAGES = ['de', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Written without Intl, so that phones, browsers and mail agree. */
export function formatEuro(cents: number, language: Language): string {
  const sign = cents < 0 ? '-' : '';
  const digits = String(Math.abs(cents)).padStart(3, '0');
  const euros = digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, language === 'de' ? '.' : ',');
  const rest = digits.slice(-2);
  return language === 'de' ? `${sign}${euros},${rest}\u00a0€` : `${sign}€${euros}.${rest}`;
}

/** 06.01.2027 in German, 06/01/2027 in English. */
export function formatDate(date: CalendarDate, language: Language): string {
  return date
    .split('-')
    .reverse()
    .join(language === 'de' ? '.' : '/');
}
