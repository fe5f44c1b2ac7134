import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { runExpo } from './expo';
import type { Finding } from './finding';

const BUDGET_MB = 7;
const SHIPPED = /^\/(index\.ts$|(src|modules|assets|node_modules)\/)/;

const readJson = <Value>(file: string): Value => JSON.parse(readFileSync(file, 'utf8'));

/** Compiles as both release builds do: with a source map, which takes Hermes's debug tables. */
export function checkBundles(folder: string): Finding[] {
  runExpo('cli', 'export', '--source-maps', '--output-dir', folder);
  const { fileMetadata } = readJson<{
    fileMetadata: Record<'android' | 'ios', { bundle: string }>;
  }>(join(folder, 'metadata.json'));

  return (['android', 'ios'] as const).flatMap((platform) => {
    const bundle = join(folder, fileMetadata[platform].bundle);
    const megabytes = statSync(bundle).size / 1e6;
    const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
    // The bundler's own virtual modules have no path.
    const files = sources.filter((source) => source.startsWith('/'));
    return [
      {
        claim: `${platform}: none of the bundle's ${files.length} files is a stand-in or a test`,
        faults: files.includes('/src/start.tsx')
          ? files.filter((file) => !SHIPPED.test(file) || /^\/src\/.*\.test\./.test(file))
          : ['the source map does not list the app'],
      },
      {
        claim: `${platform}: ${megabytes.toFixed(2)} MB of bytecode`,
        faults: megabytes > BUDGET_MB ? [`over the budget of ${BUDGET_MB} MB`] : [],
      },
    ];
  });
}
