import fc from 'fast-check';
import { removeScratchFolders } from './storage';

fc.configureGlobal({ seed: 2027 });
afterAll(removeScratchFolders);
