import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from '../errors.ts';

/** A built single-page app, and the path under which it is served. */
export interface WebApp {
  prefix: `${string}/`;
  folder: string;
}

/** Bundlers put a hash of the content into these names. */
const HASHED_NAME = /[.-][0-9a-f]{16,}[.@][\w.]+$/;
const SERVER_PATHS = /^\/(api|media)\//;

export async function serveWebApps(app: FastifyInstance, webApps: readonly WebApp[]): Promise<void> {
  const longestFirst = webApps.toSorted((a, b) => b.prefix.length - a.prefix.length);
  for (const [index, { prefix, folder }] of longestFirst.entries()) {
    await app.register(fastifyStatic, {
      root: folder,
      prefix,
      redirect: true,
      preCompressed: true,
      decorateReply: index === 0,
      cacheControl: false,
      setHeaders(reply, path) {
        reply.header(
          'cache-control',
          HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
        reply.header('x-frame-options', 'DENY').header('referrer-policy', 'same-origin');
      },
    });
  }

  // A deep link is a page of an app that only the app knows.
  app.setNotFoundHandler((request, reply) => {
    const webApp = longestFirst.find(({ prefix }) => `${request.url}/`.startsWith(prefix));
    const wantsPage = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (!webApp || !wantsPage || SERVER_PATHS.test(request.url)) throw notFound('address');
    return reply.sendFile('index.html', webApp.folder);
  });
}
