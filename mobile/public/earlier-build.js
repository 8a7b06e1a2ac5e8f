/* global caches, self */
// A page that is open during an upgrade may yet ask for a script of its own build, which the server no
// longer has. So before a new build is installed, the scripts at hand are set aside for such pages.
async function keepEarlierBuild() {
  const name = (await caches.keys()).find((key) => key.includes('precache'));
  if (!name) return;
  const [current, earlier] = await Promise.all([caches.open(name), caches.open('earlier-build')]);
  const scripts = (await current.keys()).filter(({ url }) => url.includes('/_expo/'));
  for (const request of await earlier.keys()) await earlier.delete(request);
  for (const request of scripts)
    await earlier.put(request.url.split('?')[0], await current.match(request));
}

self.addEventListener('install', (event) =>
  event.waitUntil(keepEarlierBuild().catch(console.error)),
);
