// Synthesises the app's sounds into src/assets/sounds. Repeats are in the files, as notifications can't loop.
import { writeFileSync } from 'node:fs';

const RATE = 16000;
const TAU = 2 * Math.PI;

/** A struck note that starts at `start` and dies away at the rate `decay`. */
const note = (hertz, start, decay) => (time) => {
  const t = time - start;
  if (t < 0) return 0;
  return (
    Math.min(1, t / 0.004) *
    Math.exp(-decay * t) *
    (Math.sin(TAU * hertz * t) + 0.25 * Math.sin(TAU * 2 * hertz * t))
  );
};
const together =
  (...voices) =>
  (time) =>
    voices.reduce((sum, voice) => sum + voice(time), 0);
const harsh = (phase) => Math.sin(phase) + Math.sin(3 * phase) / 3;
const burst = (start) =>
  together(note(1175, start, 14), note(1175, start + 0.14, 14), note(1568, start + 0.28, 9));

function beeps(time) {
  const t = time % 0.2;
  const isRest = time % 1 >= 0.8 || t > 0.12;
  return isRest ? 0 : Math.min(1, t / 0.005, (0.12 - t) / 0.005) * harsh(TAU * 1400 * time);
}

// The phase of a pitch that swings between 600 and 1,200 Hz every two seconds.
const wail = (time) => harsh(TAU * 900 * time - 600 * Math.sin(Math.PI * time));

const SOUNDS = {
  confirm_chime: { seconds: 0.4, peak: 0.5, voice: together(note(880, 0, 16), note(1319, 0.07, 14)) },
  confirm_latch: {
    seconds: 0.16,
    peak: 0.6,
    voice: together(note(2100, 0, 160), note(240, 0.05, 55), note(1500, 0.05, 140)),
  },
  confirm_bubble: {
    seconds: 0.16,
    peak: 0.5,
    voice: (t) => Math.sin((Math.PI * t) / 0.16) * Math.sin(TAU * (320 * t + 2200 * t * t)),
  },
  alert_gentle: { seconds: 1.8, peak: 0.35, voice: together(note(523, 0, 3), note(659, 0.02, 3.5)) },
  alert_standard: {
    seconds: 1.6,
    peak: 0.7,
    voice: together(note(784, 0, 5), note(988, 0.18, 5), note(1175, 0.36, 4)),
  },
  alert_urgent: { seconds: 3, peak: 0.9, voice: together(burst(0), burst(1), burst(2)) },
  alert_alarm: { seconds: 20, peak: 0.95, voice: beeps },
  alert_siren: { seconds: 20, peak: 0.95, voice: wail },
};

function wav({ seconds, peak, voice }) {
  const fadeOut = (time) => Math.min(1, (seconds - time) / 0.005);
  const samples = Array.from(
    { length: seconds * RATE },
    (_, index) => voice(index / RATE) * fadeOut(index / RATE),
  );
  const loudest = samples.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);
  const pcm = Buffer.from(Int16Array.from(samples, (sample) => (sample / loudest) * peak * 32767).buffer);
  const words = (...values) => Buffer.from(Uint32Array.from(values).buffer);
  const pair = (low, high) => low + high * 0x10000;
  const format = words(16, pair(1, 1), RATE, RATE * 2, pair(2, 16));
  const parts = ['RIFF', words(36 + pcm.length), 'WAVEfmt ', format, 'data', words(pcm.length), pcm];
  return Buffer.concat(parts.map((part) => Buffer.from(part)));
}

for (const [name, sound] of Object.entries(SOUNDS))
  writeFileSync(`src/assets/sounds/${name}.wav`, wav(sound));
