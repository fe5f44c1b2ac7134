import type { Speech } from '../../src/ports/speech';

export const speech: Speech = {};
