import { createQueue } from '../utils/async';

const CONFIRM_SOUNDS = {
  chime: require('../assets/sounds/confirm_chime.wav'),
  latch: require('../assets/sounds/confirm_latch.wav'),
  bubble: require('../assets/sounds/confirm_bubble.wav'),
};
const ALERT_SOUNDS = {
  standard: require('../assets/sounds/alert_standard.wav'),
  urgent: require('../assets/sounds/alert_urgent.wav'),
  alarm: require('../assets/sounds/alert_alarm.wav'),
  siren: require('../assets/sounds/alert_siren.wav'),
  gentle: require('../assets/sounds/alert_gentle.wav'),
};
const LOOPING = ['alarm', 'siren'];

const loading = new Map();
const players = new Map();
const inTurn = createQueue();

async function createPlayer(file, status) {
  const { Audio } = await import('expo-av');
  return (await Audio.Sound.createAsync(file, status)).sound;
}

/** Never rejects. A load that failed is tried again the next time. */
export function preloadSound(id) {
  if (!loading.has(id)) {
    const load = createPlayer(CONFIRM_SOUNDS[id]).then(
      (player) => players.set(id, player),
      () => loading.delete(id),
    );
    loading.set(id, load);
  }
  return loading.get(id);
}

export async function playSound(id) {
  if (!players.has(id)) await preloadSound(id);
  const player = players.get(id);
  await player?.replayAsync().catch(() => {
    // Android releases every player when it remakes the activity, so the next confirm loads a new one.
    players.delete(id);
    loading.delete(id);
    return player.unloadAsync();
  });
}

// The audio mode is global, so it is put back for the confirm sounds, which obey the silent switch.
async function setAlertMode(isOn) {
  const { Audio, InterruptionModeIOS } = await import('expo-av');
  await Audio.setAudioModeAsync({
    playsInSilentModeIOS: isOn,
    interruptionModeIOS: isOn ? InterruptionModeIOS.DuckOthers : InterruptionModeIOS.MixWithOthers,
  });
}

/** Starts an alert sound and returns the way to stop it. The alert is on screen whether or not it plays. */
export function startAlertSound(style, volume) {
  let player;
  const quietly = (job) => inTurn(job).catch(() => {});
  quietly(async () => {
    await setAlertMode(true);
    player = await createPlayer(ALERT_SOUNDS[style], { volume, isLooping: LOOPING.includes(style) });
    await player.playAsync();
  });
  return () => {
    quietly(() => player?.unloadAsync());
    quietly(() => setAlertMode(false));
  };
}
