export const DueBackRow = (): null => null;
