import { useSettings } from '@/lib/hooks/core/contexts';
import { useHealthSync } from '@/lib/hooks/health/health';

/** Keeps the diary and the phone's health store in step for as long as the app is open. */
export function HealthSync(): null {
  const { healthWrite, healthRead } = useSettings();
  useHealthSync('write', healthWrite);
  useHealthSync('read', healthRead);
  return null;
}
