import type { Customer } from '@shop/contract/accounts';

export interface CustomerDocument extends Omit<Customer, 'id'> {
  _id: string;
  authUserId: string;
  passwordHash: string;
  createdAt: Date;
}

export function presentCustomer({
  _id,
  authUserId,
  passwordHash,
  createdAt,
  ...profile
}: CustomerDocument): Customer {
  return { id: _id, ...profile };
}
