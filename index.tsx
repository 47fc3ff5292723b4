import { parseProductionServerUrl } from '@/api/serverUrl';
import { registerApp } from '@/registerApp';
import { createDeviceServices } from '@/services/device/createDeviceServices';
import { createDeviceSyncServices } from '@/services/device/createDeviceSyncServices';

const serverUrl = parseProductionServerUrl(process.env.EXPO_PUBLIC_API_URL);

registerApp(createDeviceServices(serverUrl === null ? null : createDeviceSyncServices(serverUrl)));
