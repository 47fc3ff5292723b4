import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type Appearance = 'system' | 'light' | 'dark';

/** Settings of this device, which never sync. Change them with `useDeviceSettings.setState`. */
interface DeviceSettings {
  appearance: Appearance;
  hasCompletedOnboarding: boolean;
}

export const useDeviceSettings = create<DeviceSettings>()(
  persist((): DeviceSettings => ({ appearance: 'system', hasCompletedOnboarding: false }), {
    name: 'deviceSettings',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    // The start-up sequence awaits `persist.rehydrate()` before the first screen renders.
    skipHydration: true,
  }),
);
