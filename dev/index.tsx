import '@expo/metro-runtime';

import { Platform } from 'react-native';

import { registerApp } from '@/registerApp';
import { createDeviceServices } from '@/services/device/createDeviceServices';

import { createBrowserServices } from './browser/createBrowserServices';

registerApp(Platform.OS === 'web' ? createBrowserServices() : createDeviceServices());
