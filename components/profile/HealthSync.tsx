export function HealthSync(): null {
  return null;
}
