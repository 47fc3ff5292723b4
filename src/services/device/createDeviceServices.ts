import { randomUUID } from 'expo-crypto';
import { Appearance } from 'react-native';

import type { Services } from '../types';
import { openBundledCatalog } from './catalogFile';
import { confirmWithAlert } from './confirmWithAlert';
import { deviceCamera } from './deviceCamera';
import { DeviceDateTimeDialog } from './DeviceDateTimeDialog';
import { deviceExporter } from './deviceExporter';
import { openUserConnection } from './userConnection';

/** `sync` is null in a build without a server address. */
export function createDeviceServices(sync: Services['sync']): Services {
  return {
    openUserConnection,
    openCatalog: openBundledCatalog,
    getNow: Date.now,
    createId: randomUUID,
    confirm: confirmWithAlert,
    setSystemAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    DateTimeDialog: DeviceDateTimeDialog,
    camera: deviceCamera,
    exporter: deviceExporter,
    sync,
  };
}
