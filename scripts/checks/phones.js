// All that can be checked of the phone apps without Xcode or the Android SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { globSync, mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative, resolve } from 'node:path';

const bytecodeLimit = 9.5e6;
const apiUrl = 'https://orders.example.com';
const hermescFolder = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const hermesc = `node_modules/hermes-compiler/hermesc/${hermescFolder}/hermesc`;

const out = mkdtempSync(join(tmpdir(), 'drive-thru-phones-'));
process.on('exit', () => rmSync(out, { recursive: true }));

const run = (program, args, env) =>
  execFileSync(program, args, {
    env: { ...process.env, ...env },
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: 'pipe',
  });

/** Bundles as Gradle and Xcode do for a release, and lists the stand-in files that went in. */
function bundle(platform, { localMode }) {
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

function checkRelease(platform) {
  const { file, standIns } = bundle(platform, { localMode: false });
  assert.deepEqual(standIns, [], `The ${platform} release holds stand-in code.`);
  assert.ok(readFileSync(file, 'utf8').includes(apiUrl), `API_URL did not reach ${platform}.`);

  // With a source map, as in a real release, debug information stays out of the bytecode.
  run(hermesc, ['-emit-binary', '-O', '-w', '-output-source-map', '-out', `${file}.hbc`, file]);
  const { size } = statSync(`${file}.hbc`);
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode, no stand-in code`);
  assert.ok(size <= bytecodeLimit, `The limit is ${bytecodeLimit / 1e6} MB.`);
}

/** Also shows that the search for stand-in code finds it where there is some. */
function checkLocalMode() {
  const { standIns } = bundle('android', { localMode: true });
  assert.notDeepEqual(standIns, [], 'Local mode did not swap in the stand-in clients.');
  console.log(`local mode: bundles, with ${standIns.length} stand-in files`);
}

function checkAutolinking() {
  const { project, dependencies } = JSON.parse(run('react-native', ['config']));
  assert.equal(project.android.applicationId, 'com.drivethru.vendor');
  assert.match(project.ios.xcodeProject.name, /^DriveThru\./);
  const oneSided = Object.values(dependencies)
    .filter(({ platforms }) => !platforms.ios || !platforms.android)
    .map(({ name }) => name);
  assert.deepEqual(oneSided, [], 'These libraries link on only one platform.');
  console.log(`autolinking: ${Object.keys(dependencies).length} libraries on both platforms`);
}

function checkCodegen(platform) {
  const target = [`--platform=${platform}`, `--outputPath=${join(out, 'codegen')}`];
  run('react-native', ['codegen', ...target]);
  const own = platform === 'ios' ? 'DriveThruSpec.h' : 'fbreact/specs/NativePrinterSpec.java';
  assert.notDeepEqual(globSync(`${out}/codegen/**/${own}`), [], `Codegen did not write ${own}.`);
  console.log(`${platform}: codegen ran`);
}

checkAutolinking();
for (const platform of ['ios', 'android']) {
  checkCodegen(platform);
  checkRelease(platform);
}
checkLocalMode();
