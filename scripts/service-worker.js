const { buildSync } = require('esbuild');
const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');

const APP_FILE = /\.(js|css|html|ttf|png|ico)$|^manifest\.json$/;
/** These have their hash in their name, so the browser's own copy will do. */
const HASHED = /^(_expo|assets)\//;
const NAME = 'service-worker.js';

const hashOf = (content) => createHash('sha256').update(content).digest('base64url').slice(0, 16);

/** Bundles the service worker into a web export, with the list of that export's files. */
function writeServiceWorker(folder) {
  const revisionOf = (name) => (HASHED.test(name) ? null : hashOf(fs.readFileSync(path.join(folder, name))));
  const files = fs
    .readdirSync(folder, { recursive: true })
    .map((name) => name.replaceAll(path.sep, '/'))
    .filter((name) => APP_FILE.test(name) && name !== NAME)
    .sort()
    .map((name) => ({ url: `/${name}`, revision: revisionOf(name) }));
  buildSync({
    entryPoints: [path.join(__dirname, '../mobile/web/service-worker.ts')],
    outfile: path.join(folder, NAME),
    bundle: true,
    minify: true,
    target: 'es2020',
    define: {
      APP_FILES: JSON.stringify(files),
      RELEASE: JSON.stringify(hashOf(JSON.stringify(files))),
      'process.env.NODE_ENV': '"production"',
    },
  });
}

module.exports = { writeServiceWorker };
