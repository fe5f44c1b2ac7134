import type { Vendors } from '../../src/ports/vendors';

export const vendors: Vendors = {};
