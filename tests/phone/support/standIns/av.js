const { device } = require('../device');

const InterruptionModeIOS = { MixWithOthers: 0, DoNotMix: 1, DuckOthers: 2 };

async function createAsync(file, { volume = 1, isLooping = false } = {}) {
  if (volume < 0 || volume > 1) throw new RangeError('Volume value must be between 0.0 and 1.0');
  const playback = { file, volume, isLooping };
  let isReleased = false;
  async function play() {
    isReleased ||= device.audio.fails;
    if (isReleased || device.appState === 'background') throw new Error('Can’t play');
    device.felt.push(file);
    device.audio.playing.add(playback);
  }
  return {
    sound: {
      playAsync: play,
      replayAsync: play,
      unloadAsync: async () => device.audio.playing.delete(playback),
    },
  };
}

async function setAudioModeAsync(mode) {
  if (!mode.playsInSilentModeIOS && mode.interruptionModeIOS === InterruptionModeIOS.DuckOthers) {
    throw new Error('Impossible audio mode');
  }
  device.audio.mode = mode;
}

module.exports = { InterruptionModeIOS, Audio: { Sound: { createAsync }, setAudioModeAsync } };
