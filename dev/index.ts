import '@expo/metro-runtime';
import { start } from '../src/start';
import { Frame } from './frame';
import { inBrowser, ports } from './ports';
import { exposeToDrivers } from './drivers';

if (inBrowser) exposeToDrivers();
start(ports, Frame);
