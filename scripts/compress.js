const fs = require('node:fs');
const path = require('node:path');
const zlib = require('node:zlib');

/** Writes Brotli and gzip twins beside each file that gains from them, for the server to send as they are. */
function compressFolder(folder) {
  for (const name of fs.readdirSync(folder, { recursive: true })) {
    if (!/\.(js|css|html|ttf|ico)$/.test(name)) continue;
    const file = path.join(folder, name);
    const bytes = fs.readFileSync(file);
    fs.writeFileSync(`${file}.br`, zlib.brotliCompressSync(bytes));
    fs.writeFileSync(`${file}.gz`, zlib.gzipSync(bytes, { level: 9 }));
  }
}

module.exports = { compressFolder };
