export function HealthSwitches(): null {
  return null;
}
