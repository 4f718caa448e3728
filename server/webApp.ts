import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { basename } from 'node:path';

/** Matches the name of a file that holds a hash of its content, and so never changes. */
export const CONTENT_HASH = /[.-][0-9a-f]{32}[.@]/;

/** Serves the browser build. The app uses only SQLite's async calls, which need no cross-origin isolation. */
export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  await app.register(fastifyStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    // Both come from a file's time and size. npm gives all packed files one time, so two releases' pages could look the same.
    etag: false,
    lastModified: false,
    setHeaders(response, file) {
      const forEver = CONTENT_HASH.test(basename(file));
      response.setHeader('cache-control', forEver ? 'public, max-age=31536000, immutable' : 'no-cache');
      response.setHeader('vary', 'accept-encoding');
      response.setHeader('x-content-type-options', 'nosniff');
      // The app frames pages of its own, and no other site may frame it.
      response.setHeader('x-frame-options', 'SAMEORIGIN');
    },
  });
}
