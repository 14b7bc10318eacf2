import { generateSW } from 'workbox-build';

/** Precaches every file, so that what loads on first use is there offline too. */
export async function writeServiceWorker(folder: string): Promise<void> {
  const { warnings } = await generateSW({
    globDirectory: folder,
    swDest: `${folder}/sw.js`,
    globPatterns: ['**/*'],
    // Workbox ignores node_modules by default, and Expo exports the fonts under that name.
    globIgnores: ['metadata.json', 'sw.js'],
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    ignoreURLParametersMatching: [/./],
    cleanupOutdatedCaches: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
