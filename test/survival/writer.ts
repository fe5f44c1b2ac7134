// The process that kills.test.ts kills. It prints a dot as it starts, and another after each step.
import { writeSync } from 'node:fs';
import { testStorage } from '../storage';
import { play } from './sequence';

const STDOUT = 1;

async function write(file: string, seed: string) {
  const steps = play(Number(seed), 10_000, { storage: testStorage(file) });
  do writeSync(STDOUT, '.');
  while (!(await steps.next()).done);
}

void write(process.argv[2], process.argv[3]);
