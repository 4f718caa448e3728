/// <reference lib="webworker" />
// Lets the browser app start with no connection. It answers only for the files of its own release, so the API and the
// tiles always come from the backend.
import { clientsClaim } from 'workbox-core';
import { addRoute, matchPrecache, precache, type PrecacheEntry } from 'workbox-precaching';

declare const self: ServiceWorkerGlobalScope;
/** Filled in by the build. */
declare const RELEASE_FILES: PrecacheEntry[];

const TAKE_OVER = 'takeOver';

// A new release waits until the app is closed, since the open page may still need the old one's files. But a browser
// does not count a reload as closing, so if this is the only open page, it is made to reload again while the new release takes over.
self.addEventListener('fetch', (event) => {
  const { waiting } = self.registration;
  if (!waiting || event.request.destination !== 'document' || new URL(event.request.url).pathname !== '/') return;
  event.stopImmediatePropagation();
  event.respondWith(
    self.clients.matchAll().then(async (pages) => {
      if (pages.filter(({ frameType }) => frameType === 'top-level').length > 1)
        return (await matchPrecache('/index.html')) ?? fetch(event.request);
      waiting.postMessage(TAKE_OVER);
      return new Response('', { headers: { 'content-type': 'text/html', refresh: '0' } });
    }),
  );
});

self.addEventListener('message', ({ data }) => {
  if (data === TAKE_OVER) void self.skipWaiting();
});

precache(RELEASE_FILES);
addRoute({ ignoreURLParametersMatching: [/./] });
// The first visit too can then go on offline.
clientsClaim();
