import { STATUS_CODES } from 'node:http';
import { PROBLEM_STATUSES, type ProblemCode } from '@shop/contract/problem';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { MongoError, MongoNetworkError, MongoServerSelectionError } from 'mongodb';
import { Refusal } from '../errors.ts';

const CODES_BY_STATUS: Partial<Record<number, ProblemCode>> = {
  403: 'forbidden',
  404: 'not_found',
  413: 'too_large',
  415: 'unsupported_media_type',
  429: 'rate_limited',
};

function isOutage(error: unknown): boolean {
  if (error instanceof MongoNetworkError || error instanceof MongoServerSelectionError) return true;
  return error instanceof MongoError && error.errorLabels.length > 0;
}

function refusalFor(error: Error & Partial<FastifyError>): Refusal {
  if (error instanceof Refusal) return error;
  if (isOutage(error)) return new Refusal('unavailable', 'The shop is busy. Try again in a moment.');
  if (error.statusCode && error.statusCode < 500) {
    return new Refusal(CODES_BY_STATUS[error.statusCode] ?? 'malformed_request', error.message);
  }
  return new Refusal('internal_error', 'Something went wrong in the shop.');
}

export function sendProblem(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, extra } = refusalFor(error);
  const status = PROBLEM_STATUSES[code];
  if (!(error instanceof Refusal) && status >= 500) {
    request.log.error(
      { err: error, method: request.method, route: request.routeOptions.url },
      'A request failed',
    );
  }
  if (status === 503) reply.header('retry-after', 1);
  reply
    .code(status)
    .header('cache-control', 'no-store')
    .type('application/problem+json')
    .send(JSON.stringify({ ...extra, status, code, title: STATUS_CODES[status], detail: message }));
}
