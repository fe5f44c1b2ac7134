export function CopyKeeper(): null {
  return null;
}
