import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { ALERT_STYLES } from '../../src/checklists/fences';

function introspect(mapsKey) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', GOOGLE_MAPS_ANDROID_KEY: mapsKey };
  return JSON.parse(execSync('npx expo config --type introspect --json', { env, encoding: 'utf8' }));
}

const config = introspect('');
const { ios, android } = config._internal.modResults;

test('iOS has no push entitlement, one background mode, and reasons in our own words', () => {
  expect(ios.entitlements).toEqual({});
  expect(ios.infoPlist.UIBackgroundModes).toEqual(['location']);
  expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  const reasons = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  expect(reasons).toHaveLength(4);
  for (const [, reason] of reasons) expect(reason).not.toMatch('PRODUCT_NAME');
});

test('Android asks only for what the app uses, and is not backed up', () => {
  const { manifest } = android.manifest;
  const permissions = (isRemoved) =>
    manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => $['android:name'].split('.').pop())
      .sort();
  expect(permissions(false)).toEqual([
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'VIBRATE',
  ]);
  expect(permissions(true)).toContain('RECORD_AUDIO');
  expect(permissions(true)).not.toContain('RECEIVE_BOOT_COMPLETED');
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('the app learns whether it was built with a Maps key', () => {
  expect([config, introspect('key')].map(({ extra }) => extra.hasAndroidMapsKey)).toEqual([false, true]);
});

test('each alert style has a listed PCM file under 30 s, and the loops are long', () => {
  const [, { sounds }] = config.plugins.find(([name]) => name === 'expo-notifications');
  expect(sounds.map((file) => basename(file))).toEqual(ALERT_STYLES.map((style) => `alert_${style}.wav`));
  for (const file of sounds) {
    const wav = readFileSync(file);
    const seconds = wav.readUInt32LE(40) / wav.readUInt32LE(28);
    expect([wav.toString('ascii', 8, 12), wav.readUInt16LE(20)]).toEqual(['WAVE', 1]);
    expect(seconds).toBeLessThan(30);
    expect(seconds > 10).toBe(/alarm|siren/.test(file));
  }
});

describe('expo-task-manager, which would stop delivering events once the app is opened after a headless run,', () => {
  test('is installed with its patch', () => {
    const folder = 'node_modules/expo-task-manager/android/src/main/java/expo/modules/taskManager';
    const source = readFileSync(`${folder}/TaskService.java`, 'utf8');
    const bodyOf = (method) => source.match(new RegExp(`void ${method}\\(.*?\\n  }`, 's'))[0];
    expect(bodyOf('invalidateAppRecord')).not.toMatch('sHeadlessTaskManagers.remove');
    expect(bodyOf('setTaskManager')).toMatch('sHeadlessTaskManagers.remove');
  });

  test('is built from that source, not from its prebuilt library', () => {
    const output = execSync('npx expo-modules-autolinking resolve --platform android --json', {
      encoding: 'utf8',
    });
    const { configuration, modules } = JSON.parse(output);
    const { projects } = modules.find(({ packageName }) => packageName === 'expo-task-manager');
    expect(configuration.buildFromSource).toEqual(projects.map(({ name }) => name));
  });
});
