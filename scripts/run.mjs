import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';

// Expo would otherwise ask its servers about versions, and fail with no network.
const ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
const INSTALLED = 'node_modules/.installed';

/** Runs a command to its end, and exits if it fails. */
export function run(command, ...args) {
  const options = { stdio: 'inherit', env: { ...process.env, ...ENV }, shell: process.platform === 'win32' };
  const { status } = spawnSync(command, args, options);
  if (status !== 0) process.exit(status ?? 1);
}

/** Installs the packages unless the last install was of this same set, with these same patches. */
export function installPackages() {
  const hasLock = () => existsSync('package-lock.json');
  const wanted = () =>
    createHash('sha256')
      .update(readFileSync(hasLock() ? 'package-lock.json' : 'package.json'))
      .update(
        readdirSync('patches')
          .map((name) => readFileSync(`patches/${name}`, 'utf8'))
          .join(),
      )
      .digest('hex');
  const isCurrent = existsSync(INSTALLED)
    ? readFileSync(INSTALLED, 'utf8') === wanted()
    : existsSync('node_modules/.package-lock.json');
  // `npm pack` leaves the lock file out.
  if (!isCurrent) run('npm', hasLock() ? 'ci' : 'install', '--include=dev');
  writeFileSync(INSTALLED, wanted());
}

export const expo = (...args) => run('npx', 'expo', ...args);

const PHONES = ['export', '-p', 'ios', '-p', 'android'];

export const exportWeb = () => expo('export', '-p', 'web', '--output-dir', '.build/web');

/** As JavaScript, which the tests can run, and as the bytecode that ships. */
export function exportPhones() {
  expo(...PHONES, '--no-bytecode', '--output-dir', '.build/bundles');
  // Hermes ships its Linux compiler for x64 only.
  if (process.platform !== 'linux' || process.arch === 'x64')
    expo(...PHONES, '--output-dir', '.build/bytecode');
}
