import { hash } from 'node:crypto';
import { build } from 'esbuild';

// Fetched when they are needed: the map is of no use offline, and few need other alphabets.
const NOT_KEPT = /maplibre|\.map$|inter-(?!latin-wght)/i;

/** A Vite plugin that builds the service worker, with the list of this build's files inside it. */
export const serviceWorker = (entry, alias) => ({
  name: 'service-worker',
  apply: 'build',
  generateBundle: {
    order: 'post',
    async handler(_options, bundle) {
      const files = Object.keys(bundle)
        .filter((name) => /^assets\/.*(?<!\.br|\.gz)$/.test(name) && !NOT_KEPT.test(name))
        .map((name) => `/${name}`)
        .sort();
      const { outputFiles } = await build({
        entryPoints: [entry],
        bundle: true,
        minify: true,
        write: false,
        alias: Object.fromEntries(alias.map(({ name, replacement }) => [name, replacement])),
        define: {
          APP_FILES: JSON.stringify(files),
          APP_VERSION: JSON.stringify(hash('sha1', files.join())),
        },
      });
      this.emitFile({ type: 'asset', fileName: 'worker.js', source: outputFiles[0].text });
    },
  },
});
