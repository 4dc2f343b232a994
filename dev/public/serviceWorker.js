// Serves /device/<volume>/<path> from the Cache Storage cache named <volume>, which
// dev/storage/blobStore.ts writes, so that images and videos can load stored files by URL.
const FILE_PATH_PATTERN = /^\/device\/([^/]+)\//;
const RANGE_PATTERN = /^bytes=(\d+)-(\d*)$/;

async function serveFile(request, cacheName) {
  const response = await self.caches.match(request.url, { cacheName });
  if (!response) {
    // An empty body fails to decode, as a missing file does. A 404 would also log a console error.
    return new Response(null, { status: 204 });
  }
  const range = RANGE_PATTERN.exec(request.headers.get("Range") ?? "");
  if (!range) {
    return response;
  }
  const blob = await response.blob();
  const firstByte = Number(range[1]);
  const lastByte = Math.min(Number(range[2] || Infinity), blob.size - 1);
  return new Response(blob.slice(firstByte, lastByte + 1, blob.type), {
    status: 206,
    headers: { "Content-Range": `bytes ${firstByte}-${lastByte}/${blob.size}` },
  });
}

self.addEventListener("install", () => self.skipWaiting());

// A page is uncontrolled on its first load and after a hard reload; it then posts a message.
self.addEventListener("message", (event) => event.waitUntil(self.clients.claim()));

self.addEventListener("fetch", (event) => {
  const match = FILE_PATH_PATTERN.exec(new URL(event.request.url).pathname);
  if (match) {
    event.respondWith(serveFile(event.request, match[1]));
  }
});
