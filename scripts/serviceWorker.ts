import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { build } from 'esbuild';
import { getManifest } from 'workbox-build';

// Workbox's generated worker would obey a SKIP_WAITING message, which windows of release 1.0 send before they
// all reload. This one has no way to take over early: it starts when the last window has closed.
const workerFor = (files: readonly object[]): string => `
  import { clientsClaim } from 'workbox-core';
  import { cleanupOutdatedCaches, precacheAndRoute } from 'workbox-precaching';
  precacheAndRoute(${JSON.stringify(files)}, { ignoreURLParametersMatching: [/./] });
  cleanupOutdatedCaches();
  clientsClaim();
`;

/** Precaches every file, so that what loads on first use is there offline too. */
export async function writeServiceWorker(folder: string): Promise<void> {
  const { manifestEntries = [], warnings } = await getManifest({
    globDirectory: folder,
    globPatterns: ['**/*'],
    // Workbox ignores node_modules by default, and Expo exports the fonts under that name.
    globIgnores: ['metadata.json', 'sw.js'],
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  const files = manifestEntries.map(({ url }) => {
    const hash = createHash('sha256').update(readFileSync(`${folder}/${url}`));
    const digest = hash.digest();
    // A file that arrives cut short fails the install, which the next visit tries again. The revision
    // is the same hash, so that a copy cached without this check is never reused.
    return { url, revision: digest.toString('hex'), integrity: `sha256-${digest.toString('base64')}` };
  });
  await build({
    stdin: { contents: workerFor(files), resolveDir: process.cwd() },
    outfile: `${folder}/sw.js`,
    bundle: true,
    minify: true,
    define: { 'process.env.NODE_ENV': '"production"' },
  });
}
