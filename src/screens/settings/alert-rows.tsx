export const AlertBanner = (): null => null;
export const AlertRow = (): null => null;
