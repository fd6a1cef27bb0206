import type { Call } from '@shop/contract/client';
import { addAirings, saveChannel, saveShows } from '@shop/contract/staff/broadcast';
import { saveDailyOffer } from '@shop/contract/staff/catalog';
import {
  addDays,
  berlinDate,
  berlinDayBounds,
  berlinDayStart,
  DAY,
  HOUR,
  MINUTE,
} from '@shop/rules/berlin-time';
import { CHANNELS } from './channels.ts';
import { itemsIn, nth, OFFERED } from './range.ts';
import { streamPath } from './streams.ts';

const DAYS_BACK = 30;
const DAYS_AHEAD = 8;
const AIRING_MS = 20 * MINUTE;

const iso = (epochMs: number): string => new Date(epochMs).toISOString();

function every(stepMs: number, from: Date, until: Date): number[] {
  return Array.from(
    { length: (until.getTime() - from.getTime()) / stepMs },
    (_, index) => from.getTime() + index * stepMs,
  );
}

/** Everything follows from the date alone, so planning again changes nothing. */
export async function planProgramme(staff: Call, productIds: Map<string, string>, now: Date): Promise<void> {
  const today = berlinDate(now);
  const from = berlinDayStart(addDays(today, -DAYS_BACK));
  for (const [sort, { id, name, departments, shows: titles }] of CHANNELS.entries()) {
    const params = { id };
    const items = itemsIn(...departments);
    const shows = every(HOUR, from, berlinDayStart(addDays(today, DAYS_AHEAD + 1))).map((start) => ({
      title: nth(titles, start / HOUR),
      startsAt: iso(start),
      endsAt: iso(start + HOUR),
    }));
    const airings = every(AIRING_MS, from, berlinDayStart(addDays(today, 2))).map((start) => ({
      itemNo: nth(items, start / AIRING_MS).itemNo,
      airedAt: iso(start),
    }));
    await staff(saveChannel, { params, body: { name, streamUrl: streamPath(id), sort } });
    await staff(saveShows, { params, body: { shows } });
    await staff(addAirings, { params, body: { airings } });
  }
  for (const date of [today, addDays(today, 1)]) {
    const item = nth(OFFERED, Date.parse(date) / DAY);
    const { start, end } = berlinDayBounds(date);
    const offerPriceCents = Math.floor(Number(item.price) * 0.7) * 100 - 1;
    const body = {
      productId: productIds.get(item.itemNo) ?? '',
      offerPriceCents,
      startsAt: start.toISOString(),
      endsAt: end.toISOString(),
    };
    await staff(saveDailyOffer, { params: { id: `demo-${date}` }, body });
  }
}
