// Checks what can be known of a phone build without the SDKs. Everything is made in a temporary folder.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkAndroid } from './release/android';
import { checkBundles } from './release/bundles';
import { generateProjects } from './release/expo';
import type { Finding } from './release/finding';
import { checkIos } from './release/ios';

function report(findings: Finding[]): void {
  for (const { claim, faults } of findings) {
    console.log([`${faults.length ? 'FAIL' : 'ok  '} ${claim}`, ...faults].join('\n       '));
    if (faults.length) process.exitCode = 1;
  }
}

async function main(): Promise<void> {
  const folder = mkdtempSync(join(tmpdir(), 'barber-release-'));
  try {
    generateProjects(folder);
    report(await checkAndroid(folder));
    report(checkIos(folder));
    report(checkBundles(join(folder, 'dist')));
  } finally {
    rmSync(folder, { recursive: true });
  }
}

void main();
