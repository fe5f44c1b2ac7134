export const AdBanner = (): null => null;
