import type { Readable } from 'node:stream';
import { problemSchema } from '@shop/contract/problem';
import { API_PREFIX, type Answer, type Route, type StaffRole } from '@shop/contract/route';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema, RouteOptions } from 'fastify';
import { z } from 'zod';
import type { Platform } from '../platform.ts';
import { createReadCache, type Loaded } from '../read-cache.ts';
import { identify, type Authenticators, type Caller, type StaffMember } from './access.ts';

const ANSWER_CACHE_BYTES = 48 * 2 ** 20;
const CACHE_ENTRY_OVERHEAD_BYTES = 600;

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
}

type Parsed<R, Name extends string> =
  R extends Record<Name, infer S extends z.ZodType> ? z.output<S> : undefined;

export interface Input<R extends Route> {
  params: Parsed<R, 'params'>;
  query: Parsed<R, 'query'>;
  /** A file arrives as a stream, whose size its handler limits. */
  body: R extends { body: 'bytes' } ? Readable : Parsed<R, 'body'>;
  customerId: R['access'] extends 'customer' ? string : string | undefined;
  staff: R['access'] extends 'staff' | StaffRole ? StaffMember : undefined;
  idempotencyKey: R extends { idempotent: true } ? string : undefined;
  request: FastifyRequest;
  reply: FastifyReply;
}

export interface HandlerOptions {
  /** By the caller's address, in each process. */
  rateLimit?: { max: number; timeWindow: number };
  /** For JSON bodies, in bytes. */
  bodyLimit?: number;
}

export interface Router {
  handle<R extends Route>(
    route: R,
    handler: (input: Input<R>) => Promise<Answer<R>>,
    options?: HandlerOptions,
  ): void;
  /** For public reads: keeps the finished bytes until one of the topics is signalled, or they expire. */
  handleCached<R extends Route & { method: 'GET'; access: 'public'; response: z.ZodType }>(
    route: R,
    topicsOf: (input: Input<R>) => readonly string[],
    load: (input: Input<R>) => Promise<Loaded<Answer<R>>>,
  ): void;
  /** For what lies outside the API: pages and images. */
  app: FastifyInstance;
}

const idempotencyHeaders = z.looseObject({ 'idempotency-key': z.string().min(1).max(200) });

function schemaOf(route: Route): FastifySchema {
  const { response, body } = route;
  const hasLogin = route.access !== 'public';
  return {
    summary: route.summary,
    description: `Access: ${route.access}.${body === 'bytes' ? ' The body is a file, as application/octet-stream.' : ''}`,
    tags: [route.path.split('/')[1] ?? ''],
    security: hasLogin ? [{ bearer: [] }] : [],
    ...(route.params && { params: route.params }),
    ...(route.query && { querystring: route.query }),
    ...(typeof body === 'object' && { body }),
    ...(route.idempotent && { headers: idempotencyHeaders }),
    response: {
      ...(typeof response === 'object' && { [route.status ?? 200]: response }),
      ...(!response && { 204: z.undefined() }),
      '4xx': { content: { 'application/problem+json': { schema: problemSchema } } },
    },
  };
}

function inputOf<R extends Route>(request: FastifyRequest, reply: FastifyReply): Input<R> {
  const { params, query, caller } = request;
  const body = request.routeOptions.config.takesFile ? request.raw : request.body;
  const idempotencyKey = request.headers['idempotency-key'];
  return { params, query, body, ...caller, idempotencyKey, request, reply } as Input<R>;
}

export function createRouter(
  app: FastifyInstance,
  platform: Platform,
  authenticators: Authenticators,
): Router {
  const readAnswer = createReadCache<Buffer>(platform, {
    maxSize: ANSWER_CACHE_BYTES,
    sizeOf: (bytes, key) => bytes.length + key.length + CACHE_ENTRY_OVERHEAD_BYTES,
  });
  app.decorateRequest('caller', null);

  function add(route: Route, handler: RouteOptions['handler'], options: HandlerOptions = {}): void {
    // Before the body is read, so that strangers cannot make the shop take in files.
    async function admit(request: FastifyRequest, reply: FastifyReply): Promise<void> {
      reply.header('cache-control', 'no-store');
      request.caller = await identify(route.access, request.headers.authorization, authenticators);
    }
    app.route({
      method: route.method,
      url: API_PREFIX + route.path,
      schema: schemaOf(route),
      bodyLimit: options.bodyLimit,
      config: { rateLimit: options.rateLimit, takesFile: route.body === 'bytes' },
      onRequest: route.access === 'public' ? [] : [admit],
      handler,
    });
  }

  return {
    app,
    handle(route, handler, options) {
      const status = route.status ?? (route.response ? 200 : 204);
      add(route, (request, reply) => handler(inputOf(request, reply.code(status))), options);
    },
    handleCached(route, topicsOf, load) {
      add(route, (request, reply) => {
        const input = inputOf<typeof route>(request, reply);
        reply.type('application/json; charset=utf-8');
        return readAnswer(request.url, topicsOf(input), async () => {
          const { value, expiresAt } = await load(input);
          return { value: Buffer.from(reply.serialize(value) as string), expiresAt };
        });
      });
    },
  };
}
