import { DAY } from './berlin-time.ts';

const LOOK_BACK_MS = 30 * DAY;

/** A variant's own price from an instant on. A history lists them oldest first. */
export interface PricePeriod {
  from: Date;
  priceCents: number;
  regularPriceCents: number | null;
}

export interface Offer {
  offerPriceCents: number;
  startsAt: Date;
  endsAt: Date;
}

export function isRunning(offer: Offer, now: Date): boolean {
  return offer.startsAt <= now && now < offer.endsAt;
}

function isReduced(period: PricePeriod): boolean {
  return (period.regularPriceCents ?? 0) > period.priceCents;
}

/** A new regular price alone begins no new period, so it cannot move a struck price. */
export function withPrice(history: readonly PricePeriod[], next: PricePeriod): PricePeriod[] {
  const last = history.at(-1);
  if (last?.priceCents !== next.priceCents || isReduced(last) !== isReduced(next)) return [...history, next];
  return [...history];
}

function lowestBefore(
  instant: Date,
  history: readonly PricePeriod[],
  offers: readonly Offer[],
): number | undefined {
  const windowStart = instant.getTime() - LOOK_BACK_MS;
  const prices = history.flatMap((period, index) => {
    const from = Math.max(period.from.getTime(), windowStart);
    const until = Math.min(history[index + 1]?.from.getTime() ?? Infinity, instant.getTime());
    // A price that was replaced within the millisecond in which it was set still counts.
    if (from > until || (from === until && history[index + 1]?.from.getTime() !== period.from.getTime()))
      return [];
    const during = offers.filter(
      (offer) => offer.startsAt.getTime() < until && offer.endsAt.getTime() > from,
    );
    return [period.priceCents, ...during.map((offer) => offer.offerPriceCents)];
  });
  return prices.length > 0 ? Math.min(...prices) : undefined;
}

/** What a variant costs now, and its struck price by § 11 PAngV: the lowest of the 30 days before the reduction. */
export function priceAt(
  now: Date,
  history: readonly PricePeriod[],
  offers: readonly Offer[],
): { priceCents: number; regularPriceCents: number | null } {
  const own = history.at(-1);
  if (!own) throw new Error('A variant has no price');
  const offer = offers.find(
    (candidate) => isRunning(candidate, now) && candidate.offerPriceCents < own.priceCents,
  );
  const priceCents = offer?.offerPriceCents ?? own.priceCents;
  let struck = 0;
  if (offer) struck = lowestBefore(offer.startsAt, history, offers) ?? own.priceCents;
  else if (isReduced(own)) struck = lowestBefore(own.from, history, offers) ?? own.regularPriceCents ?? 0;
  return { priceCents, regularPriceCents: struck > priceCents ? struck : null };
}

const MEASURES = {
  g: ['kg', 1000],
  kg: ['kg', 1],
  ml: ['l', 1000],
  l: ['l', 1],
  m: ['m', 1],
  m2: ['m2', 1],
} as const;
export type ContentUnit = keyof typeof MEASURES;
export const CONTENT_UNITS = Object.keys(MEASURES) as ContentUnit[];

export interface Content {
  amount: number;
  unit: ContentUnit;
}

export function measurePriceOf(
  priceCents: number,
  content: Content,
): { priceCents: number; per: (typeof MEASURES)[ContentUnit][0] } {
  const [per, unitsInIt] = MEASURES[content.unit];
  return { priceCents: Math.round((priceCents * unitsInIt) / content.amount), per };
}
