import type { z } from 'zod';
import { problemSchema, type Problem, type ProblemCode } from './problem.ts';
import { API_PREFIX, SERVER_TIME_HEADER, type Answer, type Route } from './route.ts';

const DEFAULT_TIMEOUT_MS = 10_000;

/** The shop answered, and refused. */
export class ApiError extends Error {
  readonly problem: Problem;
  readonly code: ProblemCode;
  readonly status: number;

  constructor(problem: Problem) {
    super(problem.detail);
    this.problem = problem;
    this.code = problem.code as ProblemCode;
    this.status = problem.status;
  }
}

/** No usable answer came, so a write may or may not have happened. */
export class NoAnswerError extends Error {}

type Part<R, Name extends string> =
  R extends Record<Name, infer S extends z.ZodType> ? Record<Name, z.input<S>> : unknown;

export type CallInput<R extends Route> = Part<R, 'params'> &
  Part<R, 'body'> &
  (R extends { query: infer S extends z.ZodType } ? { query?: Partial<z.output<S>> } : unknown) &
  (R extends { body: 'bytes' } ? { body: Uint8Array | Blob } : unknown) &
  (R extends { idempotent: true } ? { idempotencyKey: string } : unknown) & { signal?: AbortSignal };

export type CallArguments<R extends Route> =
  Record<never, never> extends CallInput<R> ? [input?: CallInput<R>] : [input: CallInput<R>];

export type Call = <R extends Route>(route: R, ...input: CallArguments<R>) => Promise<Answer<R>>;

export interface ClientOptions {
  /** The shop's address, without the API's prefix. */
  baseUrl: string;
  /** Asked before each call that is not public. */
  token?: () => string | undefined | Promise<string | undefined>;
  headers?: () => Record<string, string>;
  onServerTime?: (epochMs: number) => void;
  timeoutMs?: number;
}

type UrlValues = Record<string, string | number | boolean | undefined>;

interface AnyInput {
  params?: UrlValues;
  query?: UrlValues;
  body?: unknown;
  idempotencyKey?: string;
  signal?: AbortSignal;
}

export function urlOf(baseUrl: string, route: Route, { params = {}, query = {} }: AnyInput = {}): string {
  const path = route.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
  const search = Object.entries(query)
    .flatMap(([name, value]) => (value === undefined ? [] : `${name}=${encodeURIComponent(value)}`))
    .join('&');
  return `${baseUrl}${API_PREFIX}${path}${search && `?${search}`}`;
}

async function requestFor(route: Route, input: AnyInput, options: ClientOptions): Promise<RequestInit> {
  const headers = { ...options.headers?.() };
  const token = route.access === 'public' ? undefined : await options.token?.();
  if (token) headers['authorization'] = `Bearer ${token}`;
  if (input.idempotencyKey) headers['idempotency-key'] = input.idempotencyKey;
  if (!route.body) return { method: route.method, headers };
  const isFile = route.body === 'bytes';
  headers['content-type'] = isFile ? 'application/octet-stream' : 'application/json';
  return { method: route.method, headers, body: isFile ? (input.body as Blob) : JSON.stringify(input.body) };
}

async function readAnswer(route: Route, response: Response): Promise<unknown> {
  if (!response.ok) throw new ApiError(problemSchema.parse(await response.json()));
  return typeof route.response === 'object' ? route.response.parse(await response.json()) : undefined;
}

export function createClient(options: ClientOptions): Call {
  async function call(route: Route, input: AnyInput = {}): Promise<unknown> {
    const request = await requestFor(route, input, options);
    // React Native's AbortSignal has neither timeout() nor any().
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    const timer = setTimeout(abort, options.timeoutMs ?? DEFAULT_TIMEOUT_MS);
    input.signal?.addEventListener('abort', abort);
    try {
      const url = urlOf(options.baseUrl, route, input);
      const response = await fetch(url, { ...request, signal: controller.signal });
      const serverTime = response.headers.get(SERVER_TIME_HEADER);
      if (serverTime) options.onServerTime?.(Number(serverTime));
      return await readAnswer(route, response);
    } catch (error) {
      if (error instanceof ApiError) throw error;
      throw new NoAnswerError(`No usable answer to ${route.method} ${route.path}`, { cause: error });
    } finally {
      clearTimeout(timer);
      input.signal?.removeEventListener('abort', abort);
    }
  }
  return call as Call;
}
