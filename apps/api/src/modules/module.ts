import type { Router } from '../platform/http/router.ts';

/** Besides its routes, a module offers the operations that other modules need of its collections. */
export interface Module {
  routes(router: Router): void | Promise<void>;
}
