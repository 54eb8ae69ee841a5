/* eslint-env serviceworker */
/* global BUILD */

// A phone has the app installed. This does the same for a browser, so that the page itself opens
// offline. It holds no API reply: trips are in the app's own storage, under their account.
const CACHE = `app-${BUILD.version}`;
const SHELL = self.registration.scope;
const PATIENCE_MS = 4000;

self.addEventListener('install', event => {
  self.skipWaiting();
  event.waitUntil(caches.open(CACHE).then(cache => cache.addAll([SHELL, ...BUILD.files])));
});

async function takeOver() {
  const older = (await caches.keys()).filter(name => name !== CACHE);
  await Promise.all(older.map(name => caches.delete(name)));
  await self.clients.claim();
}

self.addEventListener('activate', event => event.waitUntil(takeOver()));

function fromCache(request) {
  return caches.match(request, { cacheName: CACHE, ignoreVary: true });
}

/** The server's page where it answers in time, so that a new release shows at once. */
async function openPage(request) {
  const patience = new Promise(resolve => setTimeout(resolve, PATIENCE_MS));
  const fresh = await Promise.race([fetch(request).catch(() => undefined), patience]);
  return fresh && fresh.status < 500 ? fresh : ((await fromCache(SHELL)) ?? fetch(request));
}

async function openFile(request) {
  const kept = await fromCache(request);
  if (kept && request.url.startsWith(`${SHELL}assets/`)) {
    return kept;
  }
  // The map is too large to copy whole, so its tiles are kept as they are seen.
  const fresh = await fetch(request).catch(() => kept ?? Response.error());
  if (fresh !== kept && fresh.status === 200) {
    const copy = fresh.clone();
    caches.open(CACHE).then(cache => cache.put(request, copy));
  }
  return fresh;
}

self.addEventListener('fetch', event => {
  const { request } = event;
  if (request.method === 'GET' && request.url.startsWith(SHELL)) {
    event.respondWith(request.mode === 'navigate' ? openPage(request) : openFile(request));
  }
});
