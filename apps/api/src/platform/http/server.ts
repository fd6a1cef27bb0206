import { randomUUID } from 'node:crypto';
import cookie from '@fastify/cookie';
import rateLimit from '@fastify/rate-limit';
import { SERVER_TIME_HEADER } from '@shop/contract/route';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { z } from 'zod';
import { invalidFields, Refusal } from '../errors.ts';
import type { Platform } from '../platform.ts';
import { sendProblem } from './problems.ts';

const JSON_BODY_LIMIT_BYTES = 64 * 1024;
const MAX_REPORTED_FIELDS = 20;

declare module 'fastify' {
  interface FastifyContextConfig {
    takesFile?: boolean;
  }
}

function useContractSchemas(app: FastifyInstance): void {
  app.setValidatorCompiler<z.ZodType>(({ schema }) => (data) => {
    const result = schema.safeParse(data);
    if (result.success) return { value: result.data };
    const issues = result.error.issues.slice(0, MAX_REPORTED_FIELDS);
    return {
      error: invalidFields(...issues.map(({ path, message }) => ({ path: path.join('.'), message }))),
    };
  });
  // Parsing drops whatever the contract does not name, so a stored field cannot leak by accident.
  app.setSerializerCompiler<z.ZodType>(({ schema }) => {
    let compiled: z.ZodType | undefined;
    return (answer) => JSON.stringify((compiled ??= z.compile(schema)).parse(answer));
  });
}

function useBodyParsers(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  // Many clients name a content type even on calls that have no body.
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) => {
    if (request.routeOptions.config.takesFile) {
      done(new Refusal('unsupported_media_type', 'Send the file as application/octet-stream.'));
    } else if (text === '') done(null, undefined);
    else void parseJson(request, text, done);
  });
  app.addContentTypeParser('*', (request, stream, done) => {
    if (request.routeOptions.config.takesFile) done(null, stream);
    else done(new Refusal('unsupported_media_type', 'Send the body as application/json.'));
  });
}

export async function createServer({ settings, clock, log }: Platform): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: log as FastifyBaseLogger,
    // Its lines hold addresses and search terms.
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    bodyLimit: JSON_BODY_LIMIT_BYTES,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    routerOptions: { maxParamLength: 600 },
    frameworkErrors: sendProblem,
  });
  useContractSchemas(app);
  useBodyParsers(app);
  app.setErrorHandler(sendProblem);
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header(SERVER_TIME_HEADER, clock.now().getTime()).header('x-content-type-options', 'nosniff');
    done();
  });
  if (log.isLevelEnabled('debug')) {
    app.addHook('onResponse', async ({ method, routeOptions, log }, { statusCode, elapsedTime }) => {
      log.debug(
        { method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime) },
        'Answered',
      );
    });
  }
  await app.register(cookie, { hook: false });
  if (settings.rateLimits) await app.register(rateLimit, { global: false });
  return app;
}
