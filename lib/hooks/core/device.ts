import '../../platform/plurals';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import { createTranslator } from '@/locales';
import type { Clock } from '../../domain/time';
import { type Device, readDevice } from '../../platform/device';
import { onReturnToApp } from '../../platform/foreground';

/** The phone's language, zone and conventions, read again on each return to the app. */
export const useDevice = create<Device>(readDevice);

export const translator = createTranslator(useDevice.getState().language);

export const deviceClock: Clock = {
  nowMs: () => Date.now(),
  timeZone: () => useDevice.getState().timeZone,
};

export function refreshDevice(): void {
  const device = readDevice();
  if (shallow(device, useDevice.getState())) return;
  void translator.changeLanguage(device.language);
  useDevice.setState(device);
}

// Registered first, so every later listener for a return to the app sees the new zone.
onReturnToApp(refreshDevice);
