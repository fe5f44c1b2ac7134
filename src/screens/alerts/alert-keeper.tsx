export function AlertKeeper(): null {
  return null;
}
