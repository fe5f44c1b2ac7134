import '@expo/metro-runtime';
import { start } from '../src/start';
import { Frame } from './frame';
import { keepHeldTouches } from './held-touch';
import { inBrowser, ports } from './ports';
import { exposeToDrivers } from './drivers';

if (inBrowser) {
  exposeToDrivers();
  keepHeldTouches();
}
start(ports, Frame);
