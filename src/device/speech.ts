import type { Speech } from '../ports/speech';

export const speech: Speech = {};
