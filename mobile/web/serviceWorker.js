// Lets the web build open offline. It keeps the build's own files and nothing else: API requests pass it by.
/* global self, caches, BUILD */

const PAGE = '/app/index.html';
const PAGE_WAIT_MS = 3_000;
const CACHE_PREFIX = 'family-office-';
const CACHE = CACHE_PREFIX + BUILD.id;

self.addEventListener('install', (event) => {
  event.waitUntil(
    caches
      .open(CACHE)
      .then((cache) => cache.addAll(BUILD.files))
      .then(() => self.skipWaiting()),
  );
});

self.addEventListener('activate', (event) => {
  event.waitUntil(Promise.all([dropOtherBuilds(), self.clients.claim()]));
});

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== self.location.origin) return;
  if (request.mode === 'navigate' && /^\/(app(\/|$)|$)/.test(pathname)) event.respondWith(openPage(request));
  else if (BUILD.files.includes(pathname))
    event.respondWith(cached(pathname).then((file) => file ?? fetch(request)));
});

function cached(path) {
  return caches.match(path, { cacheName: CACHE, ignoreVary: true });
}

/** The server's page when it answers soon, so that a new build shows at once; else the kept one. */
async function openPage(request) {
  const fresh = fetch(request);
  const tooSlow = new Promise((resolve) => setTimeout(resolve, PAGE_WAIT_MS));
  const answer = await Promise.race([fresh, tooSlow]).catch(() => undefined);
  return answer && answer.status < 500 ? answer : ((await cached(PAGE)) ?? fresh);
}

async function dropOtherBuilds() {
  const others = (await caches.keys()).filter((name) => name.startsWith(CACHE_PREFIX) && name !== CACHE);
  await Promise.all(others.map((name) => caches.delete(name)));
}
