import { execFileSync } from 'node:child_process';
import { cpSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';

/** Runs one of Expo's own programs with no network, and gives what it printed. */
export const runExpo = (program: 'cli' | 'autolinking', ...args: string[]): string =>
  execFileSync(process.execPath, [resolve('node_modules/expo/bin', program), ...args], {
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });

/** Prebuild rewrites package.json, so it is given a copy of the project to work on. */
export function generateProjects(folder: string): void {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins'])
    cpSync(name, join(folder, name), { recursive: true });
  symlinkSync(resolve('node_modules'), join(folder, 'node_modules'), 'junction');
  runExpo('cli', 'prebuild', folder, '--no-install');
}
