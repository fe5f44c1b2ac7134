export function PlanKeeper(): null {
  return null;
}
