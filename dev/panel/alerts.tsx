export function AlertsPanel(): null {
  return null;
}
