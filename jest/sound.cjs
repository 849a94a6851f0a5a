const { existsSync } = require('node:fs');
const { join } = require('node:path');

/** Loads only what the phones bundle. `Sound.played` lists what was played, and how. */
module.exports = class Sound {
  static MAIN_BUNDLE = '';
  static setCategory = jest.fn();
  static played = [];

  constructor(file, _folder, loaded) {
    this.file = file;
    const exists = existsSync(join(__dirname, '../assets/sounds', file));
    Promise.resolve().then(() => loaded(exists ? null : 'resource not found'));
  }

  setNumberOfLoops(loops) {
    this.loop = loops === -1;
    return this;
  }

  play(onEnd) {
    this.playing = { file: this.file, loop: this.loop, stopped: false, released: false, onEnd };
    Sound.played.push(this.playing);
  }

  release() {
    if (this.playing) Object.assign(this.playing, { stopped: true, released: true });
  }
};
