/// <reference lib="webworker" />
// Lets the browser app start with no connection. It answers only for the files of its own release, so the API and the
// tiles always come from the backend.
import { clientsClaim } from 'workbox-core';
import { addRoute, matchPrecache, precache, type PrecacheEntry } from 'workbox-precaching';

declare const self: ServiceWorkerGlobalScope;
/** Filled in by the build. */
declare const RELEASE_FILES: PrecacheEntry[];

const TAKE_OVER = 'takeOver';

/** It asks for nothing, not even an icon, until the new worker is in charge: a request can stall the change. */
const HANDOVER_PAGE = `<link rel="icon" href="data:,"><script>
  navigator.serviceWorker.oncontrollerchange = () => location.reload();
  navigator.serviceWorker.ready.then(({ waiting }) => (waiting ? waiting.postMessage('${TAKE_OVER}') : location.reload()));
</script>`;

// A new release waits until the app is closed, since the open page may still need the old one's files. But a browser
// does not count a reload as closing, so the only open page is answered with one that lets the new release take over.
self.addEventListener('fetch', (event) => {
  const { destination, url } = event.request;
  if (!self.registration.waiting || destination !== 'document' || new URL(url).pathname !== '/') return;
  event.stopImmediatePropagation();
  event.respondWith(
    self.clients.matchAll().then(async (pages) => {
      if (pages.filter(({ frameType }) => frameType === 'top-level').length > 1)
        return (await matchPrecache('/index.html')) ?? fetch(event.request);
      return new Response(HANDOVER_PAGE, { headers: { 'content-type': 'text/html' } });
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
