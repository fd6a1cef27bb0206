import * as contract from '@shop/contract/cart';
import { combineLines, MAX_CART_LINES, mergeCarts, subtractLines, type Line } from '@shop/rules/cart-lines';
import { isDuplicateKey, type Transaction } from '../../platform/database/database.ts';
import { Refusal } from '../../platform/errors.ts';
import type { Platform } from '../../platform/platform.ts';
import type { Catalog } from '../catalog/catalog.ts';
import type { Module } from '../module.ts';
import { limitsOf, priceLines } from './price-lines.ts';

export { priceLines, type SaleProducts } from './price-lines.ts';

const REMEMBERED_MERGES = 50;

interface CartDocument {
  /** The customer's id. */
  _id: string;
  lines: Line[];
  revision: number;
  mergeKeys?: string[];
}

export interface Cart extends Module {
  removeOrdered(
    transaction: Transaction,
    orders: readonly { customerId: string; lines: Line[] }[],
  ): Promise<void>;
}

const productIdsOf = (lines: readonly Line[]): string[] => [...new Set(lines.map((line) => line.productId))];

export async function createCart({
  platform,
  catalog,
}: {
  platform: Platform;
  catalog: Catalog;
}): Promise<Cart> {
  const { database, clock } = platform;
  const carts = await database.collection<CartDocument>('carts');

  async function price(lines: readonly Line[], revision: number | null = null): Promise<contract.Cart> {
    return { ...priceLines(lines, await catalog.forSale(productIdsOf(lines)), clock.now()), revision };
  }

  async function save(customerId: string, lines: Line[], baseRevision: number | undefined): Promise<number> {
    const filter = { _id: customerId, ...(baseRevision !== undefined && { revision: baseRevision }) };
    const update = { $set: { lines: combineLines(lines) }, $inc: { revision: 1 } };
    try {
      const earlier = await carts.findOneAndUpdate(filter, update, { upsert: true });
      return (earlier?.revision ?? baseRevision ?? 0) + 1;
    } catch (error) {
      if (!isDuplicateKey(error)) throw error;
      throw new Refusal('edited_meanwhile', 'The cart was changed on another device. Load it again.');
    }
  }

  function merge(customerId: string, added: Line[], key: string): Promise<CartDocument> {
    return database.transact(async (transaction) => {
      const { session } = transaction;
      const saved = (await carts.findOne({ _id: customerId }, { session })) ?? {
        _id: customerId,
        lines: [],
        revision: 0,
      };
      if (saved.mergeKeys?.includes(key)) return saved;
      const products = await catalog.forSale(productIdsOf([...saved.lines, ...added]), transaction);
      const lines = mergeCarts(saved.lines, added, (line) => limitsOf(products, line));
      if (lines.length > MAX_CART_LINES)
        throw new Refusal('limit_reached', `A cart holds up to ${MAX_CART_LINES} lines.`);
      const mergeKeys = [...(saved.mergeKeys ?? []), key].slice(-REMEMBERED_MERGES);
      const merged = { _id: customerId, lines, revision: saved.revision + 1, mergeKeys };
      await carts.replaceOne({ _id: customerId }, merged, { session, upsert: true });
      return merged;
    });
  }

  return {
    routes(router) {
      router.handle(contract.priceLines, ({ body }) => price(body.lines));
      router.handle(contract.getCart, async ({ customerId }) => {
        const saved = await carts.findOne({ _id: customerId });
        return price(saved?.lines ?? [], saved?.revision ?? 0);
      });
      router.handle(contract.saveCart, async ({ customerId, body }) =>
        price(body.lines, customerId ? await save(customerId, body.lines, body.baseRevision) : null),
      );
      router.handle(contract.mergeCart, async ({ customerId, body, idempotencyKey }) => {
        const merged = await merge(customerId, body.lines, idempotencyKey);
        return price(merged.lines, merged.revision);
      });
    },
    async removeOrdered({ session }, orders) {
      if (orders.length === 0) return;
      const byCustomer = Map.groupBy(orders, (order) => order.customerId);
      const saved = await carts
        .find({ _id: { $in: [...byCustomer.keys()] }, lines: { $ne: [] } }, { session })
        .toArray();
      const updates = saved.map(({ _id, lines }) => {
        const ordered = byCustomer.get(_id)?.flatMap((order) => order.lines) ?? [];
        const update = { $set: { lines: subtractLines(lines, ordered) }, $inc: { revision: 1 } };
        return { updateOne: { filter: { _id }, update } };
      });
      if (updates.length > 0) await carts.bulkWrite(updates, { session });
    },
  };
}
