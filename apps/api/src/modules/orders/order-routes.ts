import { cancelOrder, checkPayment, getOrder, listOrders, placeOrder } from '@shop/contract/orders';
import { listChangedOrders, setOrderStatus } from '@shop/contract/staff/orders';
import type { Collection } from 'mongodb';
import { notFound, Refusal } from '../../platform/errors.ts';
import type { Router } from '../../platform/http/router.ts';
import type { CardPayments } from './card-payments.ts';
import { orderIdOf, placementOf, type Placement } from './decide-order.ts';
import { moveTo } from './order-changes.ts';
import { presentOrder, type OrderDocument } from './order-document.ts';
import type { OrderWriter } from './order-writer.ts';

const HISTORY_PAGE_SIZE = 50;
const CHANGES_PAGE_SIZE = 200;
const MAX_SUPERSEDED = 25;

interface Needs {
  orders: Collection<OrderDocument>;
  writer: OrderWriter;
  cards: CardPayments;
}

export function addCustomerRoutes(router: Router, { orders, writer, cards }: Needs): void {
  async function own({
    customerId,
    params,
  }: {
    customerId: string;
    params: { id: string };
  }): Promise<OrderDocument> {
    const order = await orders.findOne({ _id: params.id, customerId });
    if (!order) throw notFound('order');
    return order;
  }

  async function place(placement: Placement): Promise<OrderDocument> {
    for (let round = 0; round < MAX_SUPERSEDED; round += 1) {
      const order = await writer.place(placement);
      if (order._id === placement.orderId) return cards.open(order);
      await cards.supersede(order);
    }
    throw new Refusal('conflict', 'Other orders are being placed from this account. Try again.');
  }

  router.handle(placeOrder, async ({ customerId, idempotencyKey, body }) =>
    presentOrder(await place(placementOf(customerId, idempotencyKey, body))),
  );
  router.handle(getOrder, async (input) => presentOrder(await own(input)));
  router.handle(checkPayment, async (input) => presentOrder(await cards.check(await own(input))));
  router.handle(cancelOrder, async (input) =>
    presentOrder(await writer.change((await own(input))._id, moveTo('cancelled', 'customer'))),
  );
  router.handle(listOrders, async ({ customerId, query: { page, idempotencyKey } }) => {
    const filter = { customerId, ...(idempotencyKey && { _id: orderIdOf(customerId, idempotencyKey) }) };
    const range = { skip: (page - 1) * HISTORY_PAGE_SIZE, limit: HISTORY_PAGE_SIZE + 1 };
    const found = await orders.find(filter, { sort: { orderNo: -1 }, ...range }).toArray();
    const nextPage = found.length > HISTORY_PAGE_SIZE ? page + 1 : null;
    return { items: found.slice(0, HISTORY_PAGE_SIZE).map(presentOrder), nextPage };
  });
}

export function addStaffRoutes(router: Router, { orders, writer }: Needs): void {
  router.handle(listChangedOrders, async ({ query: { changedAfter } }) => {
    // A change that a failover could still undo must not move the warehouse's cursor.
    const changed = await orders
      .find(
        { changeNo: { $gt: Number(changedAfter) } },
        { sort: { changeNo: 1 }, limit: CHANGES_PAGE_SIZE, readConcern: 'majority' },
      )
      .toArray();
    const items = changed.map((order) => ({ ...presentOrder(order), customerId: order.customerId }));
    return { items, cursor: String(changed.at(-1)?.changeNo ?? changedAfter) };
  });
  router.handle(setOrderStatus, async ({ params, body }) => {
    const order = await writer.change(params.id, moveTo(body.status, 'staff'));
    return { ...presentOrder(order), customerId: order.customerId };
  });
}
