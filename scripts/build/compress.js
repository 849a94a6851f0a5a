import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

// Quality 11 saves a few per cent more, and takes ten times as long.
const brotliOptions = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

async function compress(file) {
  const bytes = await readFile(file);
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, brotliOptions));
}

/** Puts `.gz` and `.br` copies beside each file, so that the server never compresses. */
export async function compressFolder(folder) {
  const names = await readdir(folder, { recursive: true });
  const compressible = names.filter((name) => /\.(m?js|css|html|json|svg|ttf|otf|wav)$/.test(name));
  await Promise.all(compressible.map((name) => compress(join(folder, name))));
}
