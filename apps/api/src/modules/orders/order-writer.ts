import type { Collection } from 'mongodb';
import type { Transaction } from '../../platform/database/database.ts';
import { notFound, Refusal } from '../../platform/errors.ts';
import { createGroupWriter } from '../../platform/group-writer.ts';
import type { Platform } from '../../platform/platform.ts';
import type { Accounts } from '../accounts/accounts.ts';
import type { Cart } from '../cart/cart.ts';
import type { Catalog, SaleProduct } from '../catalog/catalog.ts';
import { decideOrder, type Placement, type ShopTerms } from './decide-order.ts';
import type { OrderChange } from './order-changes.ts';
import type { OrderDocument } from './order-document.ts';
import { enters, stockMovesOf, type OrderStep } from './order-effects.ts';

const ORDER_NO_BASE = 100_000_000;

type Request = Placement | { orderId: string; change: OrderChange };

export interface OrderWriter {
  /** Gives the customer's unpaid order instead, if one stands in the way. */
  place(placement: Placement): Promise<OrderDocument>;
  change(orderId: string, change: OrderChange): Promise<OrderDocument>;
}

interface Needs {
  platform: Platform;
  orders: Collection<OrderDocument>;
  accounts: Accounts;
  cart: Cart;
  catalog: Catalog;
  shopTerms(): Promise<ShopTerms>;
  /** Stores the jobs that a step calls for. */
  onStep(transaction: Transaction, step: OrderStep): void;
}

function withoutOrdered(product: SaleProduct, variantId: string, quantity: number): SaleProduct {
  const variants = product.variants.map((variant) =>
    variant.id === variantId ? { ...variant, stock: variant.stock - quantity } : variant,
  );
  return { ...product, variants };
}

/** Every write to an order passes here. Waiting writes share one transaction with their stock, carts and jobs. */
export async function createOrderWriter(needs: Needs): Promise<OrderWriter> {
  const { platform, orders, accounts, cart, catalog } = needs;
  const counters = await platform.database.collection<{ _id: 'orders'; orders: number; changes: number }>(
    'order_counters',
  );
  await counters.updateOne({ _id: 'orders' }, { $setOnInsert: { orders: 0, changes: 0 } }, { upsert: true });

  async function save(transaction: Transaction, steps: OrderStep[]): Promise<void> {
    const moves = steps.flatMap(stockMovesOf);
    if (moves.length > 0) await catalog.moveStock(transaction, moves);
    const bought = steps.filter((step) => step.after.fromCart && enters(step, 'paid', 'processing'));
    await cart.removeOrdered(
      transaction,
      bought.map(({ after }) => after),
    );
    const writes = steps.map(({ before, after }) =>
      before
        ? { replaceOne: { filter: { _id: after._id }, replacement: after } }
        : { insertOne: { document: after } },
    );
    await orders.bulkWrite(writes, { session: transaction.session });
    for (const step of steps) needs.onStep(transaction, step);
  }

  async function write(
    transaction: Transaction,
    requests: Request[],
    terms: ShopTerms,
  ): Promise<(OrderDocument | Refusal)[]> {
    const { session } = transaction;
    // Written first: it makes the processes take turns, which keeps change numbers in commit order.
    const counter = await counters.findOneAndUpdate(
      { _id: 'orders' },
      { $inc: { changes: requests.length } },
      { session },
    );
    if (!counter) throw new Error('The order counter is missing');

    const placements = requests.filter((request) => 'request' in request);
    const customerIds = [...new Set(placements.map(({ customerId }) => customerId))];
    const productIds = [
      ...new Set(placements.flatMap(({ request }) => request.lines.map((line) => line.productId))),
    ];
    const named = { _id: { $in: requests.map(({ orderId }) => orderId) } };
    const unpaid = { customerId: { $in: customerIds }, status: 'pending_payment' as const };
    const stored = await orders.find({ $or: [named, unpaid] }, { session }).toArray();
    const known = new Map(stored.map((order) => [order._id, order]));
    const buyers = placements.length > 0 ? await accounts.buyers(customerIds, transaction) : undefined;
    const products = new Map(placements.length > 0 ? await catalog.forSale(productIds, transaction) : []);
    const pending = new Map(
      stored.filter(({ status }) => status === 'pending_payment').map((order) => [order.customerId, order]),
    );
    const now = platform.clock.now();
    const steps: OrderStep[] = [];
    let orderCount = counter.orders;

    const record = (before: OrderDocument | undefined, changed: OrderDocument): OrderDocument => {
      if (changed === before) return changed;
      const after = { ...changed, changeNo: counter.changes + steps.length + 1 };
      steps.push({ before, after });
      known.set(after._id, after);
      if (after.status === 'pending_payment') pending.set(after.customerId, after);
      else if (before?.status === 'pending_payment') pending.delete(after.customerId);
      return after;
    };

    function place(placement: Placement): OrderDocument {
      const earlier = known.get(placement.orderId);
      if (earlier && earlier.requestHash !== placement.requestHash) {
        throw new Refusal('idempotency_key_reused', 'This key belongs to an order with other contents.');
      }
      const standing = earlier ?? pending.get(placement.customerId);
      if (standing) return standing;
      const orderNo = String(ORDER_NO_BASE + orderCount + 1);
      const order = decideOrder(placement, {
        buyer: buyers?.get(placement.customerId),
        products,
        terms,
        orderNo,
        now,
      });
      orderCount += 1;
      for (const { productId, variantId, quantity } of order.lines) {
        const product = products.get(productId);
        if (product) products.set(productId, withoutOrdered(product, variantId, quantity));
      }
      return record(undefined, order);
    }

    const outcomes = requests.map((request) => {
      try {
        if ('request' in request) return place(request);
        const order = known.get(request.orderId);
        return order ? record(order, request.change(order, now)) : notFound('order');
      } catch (error) {
        if (error instanceof Refusal) return error;
        throw error;
      }
    });
    if (orderCount > counter.orders)
      await counters.updateOne({ _id: 'orders' }, { $set: { orders: orderCount } }, { session });
    if (steps.length > 0) await save(transaction, steps);
    return outcomes;
  }

  const submit = createGroupWriter<Request, OrderDocument>(async (requests) => {
    const terms = await needs.shopTerms();
    return platform.database.transact((transaction) => write(transaction, requests, terms));
  });
  return { place: submit, change: (orderId, change) => submit({ orderId, change }) };
}
