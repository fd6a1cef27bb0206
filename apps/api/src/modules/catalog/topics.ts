import type { Topic } from '@shop/contract/catalog';
import { earliest } from '../../platform/clock.ts';
import type { CatalogStore } from './store.ts';

export interface VisibleTopics {
  topics: (Topic & { productIds: string[] })[];
  changesAt: Date | null;
}

export async function visibleTopics({ topics, clock }: CatalogStore): Promise<VisibleTopics> {
  const now = clock.now();
  const notOver = await topics
    .find({ $or: [{ visibleTo: null }, { visibleTo: { $gt: now } }] }, { sort: { sort: 1, _id: 1 } })
    .toArray();
  const hasBegun = ({ visibleFrom }: { visibleFrom: Date | null }): boolean =>
    !visibleFrom || visibleFrom <= now;
  return {
    topics: notOver.filter(hasBegun).map((topic) => ({ ...topic, id: topic._id })),
    changesAt: earliest(...notOver.map((topic) => (hasBegun(topic) ? topic.visibleTo : topic.visibleFrom))),
  };
}
