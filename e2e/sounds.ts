import { readdirSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import type { Page } from '@playwright/test';

const folder = resolve(import.meta.dirname, '../assets/sounds');
const sumOf = (bytes: Uint8Array) => bytes.reduce((sum, byte) => sum + byte, 0);
const namesBySum = Object.fromEntries(
  readdirSync(folder).map((file) => [
    sumOf(readFileSync(resolve(folder, file))),
    file.replace('.wav', ''),
  ]),
);

// Watches the browser's own audio API, and knows a sound by its bytes: the app has no part in it.
function watchAudio(names) {
  const sounds = (window.soundsPlayed = []);
  const nameOf = new WeakMap();
  const { decodeAudioData } = BaseAudioContext.prototype;
  BaseAudioContext.prototype.decodeAudioData = async function (bytes) {
    const name = names[new Uint8Array(bytes).reduce((sum, byte) => sum + byte, 0)];
    const buffer = await decodeAudioData.call(this, bytes);
    nameOf.set(buffer, name);
    return buffer;
  };
  const { start } = AudioBufferSourceNode.prototype;
  AudioBufferSourceNode.prototype.start = function (...when) {
    const sound = { name: nameOf.get(this.buffer), loop: this.loop, ended: false };
    this.addEventListener('ended', () => (sound.ended = true));
    // What starts in a suspended context is not heard.
    if (this.context.state === 'running') sounds.push(sound);
    start.apply(this, when);
  };
}

/**
 * Call it before the page loads. A browser plays nothing until the page has been clicked.
 * `played` names every sound started since the last load; `ringing` names the alarms still looping.
 */
export async function listenTo(page: Page) {
  await page.addInitScript(watchAudio, namesBySum);
  const sounds = () => page.evaluate(() => window.soundsPlayed);
  return {
    played: async () => (await sounds()).map(({ name }) => name),
    ringing: async () =>
      (await sounds()).filter(({ loop, ended }) => loop && !ended).map(({ name }) => name),
  };
}
