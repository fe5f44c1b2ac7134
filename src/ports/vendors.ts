export interface Vendors {}
