import '@expo/metro-runtime';

import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { registerApp } from '@/registerApp';
import { createDeviceServices } from '@/services/device/createDeviceServices';

import { createBrowserServices } from './browser/createBrowserServices';
import { createDevSyncServices } from './sync/createDevSyncServices';

/** The computer that served this bundle to the phone. It also runs the sync server. */
const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';

registerApp(
  Platform.OS === 'web'
    ? createBrowserServices()
    : createDeviceServices(createDevSyncServices({ host })),
);
