// All that can be checked of the phone apps without Xcode or the Android SDK.
import assert from 'node:assert/strict';
import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { apiUrl, bundle, bytecodeLimit, bytecodeSize, out, run } from './phoneBundle.js';

function checkRelease(platform) {
  const { file, standIns } = bundle(platform, { localMode: false });
  assert.deepEqual(standIns, [], `The ${platform} release holds stand-in code.`);
  assert.ok(readFileSync(file, 'utf8').includes(apiUrl), `API_URL did not reach ${platform}.`);

  const size = bytecodeSize(file);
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
