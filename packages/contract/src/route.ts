import type { z } from 'zod';

export const API_PREFIX = '/api/v1';
/** The server's time in epoch milliseconds, sent with every answer. */
export const SERVER_TIME_HEADER = 'x-server-time';

export const STAFF_ROLES = ['editor', 'service', 'admin'] as const;
export type StaffRole = (typeof STAFF_ROLES)[number];

/** `staff` admits every role; an admin passes wherever another role does. */
export type Access = 'public' | 'guest-or-customer' | 'customer' | 'staff' | StaffRole;

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Below API_PREFIX, with `:name` for parameters. */
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  /** `bytes` is a file, sent as application/octet-stream. */
  body?: z.ZodType | 'bytes';
  /** The call needs an Idempotency-Key header. */
  idempotent?: true;
  /** A route with no response answers 204. */
  response?: z.ZodType;
  status?: 201;
}

export function defineRoute<const R extends Route>(route: R): R {
  return route;
}

/** What a handler returns for the route. */
export type Answer<R extends Route> = R extends { response: infer S extends z.ZodType } ? z.output<S> : void;
