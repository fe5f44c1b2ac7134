import '@expo/metro-runtime';
import { start } from '../src/start';
import { Frame } from './frame';
import { hushTriggerWarnings, keepCoveredScreensLaidOut, mimicPhoneGestures } from './like-a-phone';
import { inBrowser, ports } from './ports';
import { exposeToDrivers } from './drivers';

if (inBrowser) {
  // Expo can learn the bundle's address only while it first runs, and SQLite's worker asks later.
  void import.meta.url;
  exposeToDrivers();
  hushTriggerWarnings();
  mimicPhoneGestures();
  keepCoveredScreensLaidOut();
}
start(ports, Frame);
