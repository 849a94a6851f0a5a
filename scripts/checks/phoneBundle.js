import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative, resolve } from 'node:path';

export const bytecodeLimit = 9.5e6;
export const apiUrl = 'https://orders.example.com';
const hermescFolder = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const hermesc = `node_modules/hermes-compiler/hermesc/${hermescFolder}/hermesc`;

export const out = mkdtempSync(join(tmpdir(), 'drive-thru-phones-'));
process.on('exit', () => rmSync(out, { recursive: true }));

export const run = (program, args, env) =>
  execFileSync(program, args, {
    env: { ...process.env, ...env },
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: 'pipe',
  });

/** Bundles as Gradle and Xcode do for a release, and lists the stand-in files that went in. */
export function bundle(platform, { localMode }) {
  const file = join(out, `${platform}.js`);
  const release = ['--entry-file=index.js', '--dev=false', '--minify=false'];
  const outputs = [`--bundle-output=${file}`, `--sourcemap-output=${file}.map`];
  run('react-native', ['bundle', `--platform=${platform}`, ...release, ...outputs], {
    API_URL: apiUrl,
    LOCAL_MODE: localMode ? '1' : '',
  });
  const standIns = JSON.parse(readFileSync(`${file}.map`, 'utf8'))
    .sections.flatMap((section) => section.map.sources)
    .map((source) => relative('.', resolve(source)))
    .filter((source) => source.startsWith('standins/'));
  return { file, standIns };
}

/** Compiles a bundle. With a source map, as in a real release, debug information stays out. */
export function bytecodeSize(file) {
  run(hermesc, ['-emit-binary', '-O', '-w', '-output-source-map', '-out', `${file}.hbc`, file]);
  return statSync(`${file}.hbc`).size;
}
