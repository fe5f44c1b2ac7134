import { phone } from './src/device';
import { start } from './src/start';

start(phone);
