export function VendorsPanel(): null {
  return null;
}
