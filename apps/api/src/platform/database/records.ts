import type { RecordQuery } from '@shop/contract/staff/records';
import type { Collection, Document, Filter, WithId } from 'mongodb';
import { Refusal } from '../errors.ts';

/** Stored fields by the name under which a list may be sorted. The first is the default. */
export type SortFields = Record<string, string>;

export async function findRecords<T extends Document, Item>(
  collection: Collection<T>,
  { filter, query, sortFields }: { filter: Filter<T>; query: RecordQuery; sortFields: SortFields },
  present: (document: WithId<T>) => Item,
): Promise<{ items: Item[]; total: number }> {
  const sorts = new Map(Object.entries(sortFields));
  const field = sorts.get(query.sort ?? '') ?? Object.values(sortFields)[0] ?? '_id';
  const page = { skip: (query.page - 1) * query.perPage, limit: query.perPage };
  const [documents, total] = await Promise.all([
    collection.find(filter, { sort: { [field]: query.order, _id: query.order }, ...page }).toArray(),
    collection.countDocuments(filter),
  ]);
  return { items: documents.map(present), total };
}

/** Matches the typed text anywhere, in any letter case, and never as a pattern. */
export function containing(text: string): RegExp {
  return new RegExp(RegExp.escape(text), 'i');
}

/** The revision for an edit. Call it in the transaction that read `stored` and will write the edit. */
export function nextRevision(stored: { revision: number } | null, baseRevision: number | undefined): number {
  const current = stored?.revision ?? 0;
  if (baseRevision !== undefined && baseRevision !== current) {
    throw new Refusal('edited_meanwhile', 'This was changed elsewhere in the meantime. Load it again.');
  }
  return current + 1;
}
