import type { Transaction } from '../platform/database/database.ts';
import type { Router } from '../platform/http/router.ts';

/** Besides its routes, a module offers the operations that other modules need of its collections. */
export interface Module {
  routes(router: Router): void | Promise<void>;
}

/** Offered by each module that stores something about a customer. */
export interface PersonalData {
  exportFor(customerId: string): Promise<unknown>;
  eraseFor(transaction: Transaction, customerId: string): Promise<void>;
}
