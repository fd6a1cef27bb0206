import { randomUUID } from 'node:crypto';
import { addDeliveryAddress, getCustomer, type Customer } from '@shop/contract/accounts';
import { editCustomer } from '@shop/contract/staff/customers';
import type { Transaction } from '../../platform/database/database.ts';
import { notFound, Refusal } from '../../platform/errors.ts';
import type { Platform } from '../../platform/platform.ts';
import type { Module } from '../module.ts';
import { presentCustomer, type CustomerDocument } from './customer-document.ts';
import { createSessions } from './sessions.ts';
import { addSignInRoutes } from './sign-in-routes.ts';

const MAX_ADDRESSES = 30;

export interface Accounts extends Module {
  authenticate(token: string): Promise<string>;
  buyers(customerIds: string[], transaction: Transaction): Promise<Map<string, Customer>>;
}

function found(customer: CustomerDocument | null): Customer {
  if (!customer) throw notFound('customer');
  return presentCustomer(customer);
}

export async function createAccounts({ platform }: { platform: Platform }): Promise<Accounts> {
  const customers = await platform.database.collection<CustomerDocument>('customers', [
    { key: { email: 1 }, unique: true },
  ]);
  const sessions = await createSessions(platform);

  return {
    authenticate: sessions.authenticate,
    async buyers(customerIds, { session }) {
      const buyers = await customers.find({ _id: { $in: customerIds } }, { session }).toArray();
      return new Map(buyers.map((buyer) => [buyer._id, presentCustomer(buyer)]));
    },
    routes(router) {
      addSignInRoutes(router, platform, customers, sessions);
      router.handle(getCustomer, async ({ customerId }) =>
        found(await customers.findOne({ _id: customerId })),
      );
      router.handle(addDeliveryAddress, async ({ customerId, body }) => {
        const address = { id: randomUUID(), kind: 'delivery' as const, ...body };
        const hasRoom = { _id: customerId, [`addresses.${MAX_ADDRESSES - 1}`]: { $exists: false } };
        const { matchedCount } = await customers.updateOne(hasRoom, { $push: { addresses: address } });
        if (matchedCount === 0)
          throw new Refusal('limit_reached', `An account holds up to ${MAX_ADDRESSES} addresses.`);
        return address;
      });
      router.handle(editCustomer, async ({ params, body }) =>
        found(
          await customers.findOneAndUpdate({ _id: params.id }, { $set: body }, { returnDocument: 'after' }),
        ),
      );
    },
  };
}
