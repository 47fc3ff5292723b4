import { randomUUID } from 'node:crypto';
import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import type { BarcodeViewProps } from '@/services/camera';
import type { DateTimeDialogProps } from '@/services/dialogs';
import type { Services } from '@/services/types';
import { openNodeCatalog } from '@dev/node/openNodeCatalog';
import { openNodeConnection } from '@dev/node/openNodeStore';
import { createFakeSyncServices } from '@dev/sync/createFakeSyncServices';
import { FakeServer } from '@dev/sync/FakeServer';

function TestDateTimeDialog({ value, onSelect }: DateTimeDialogProps): ReactNode {
  return <TextInput testID="date-time-dialog" value={value} onChangeText={onSelect} />;
}

/** Tests fire this view's `scan` and `error` events. */
function TestBarcodeView(props: BarcodeViewProps): ReactNode {
  return <View testID="barcode-view" {...props} />;
}

/** Returns the services of one test phone, on real SQLite. Its diary survives a restart. */
export function createTestServices(overrides: Partial<Services> = {}): Services {
  const connection = openNodeConnection();
  return {
    openUserConnection: async () => connection,
    openCatalog: async () => openNodeCatalog(),
    getNow: () => Date.now(),
    createId: randomUUID,
    confirm: jest.fn(async () => true),
    setSystemAppearance: jest.fn(),
    DateTimeDialog: TestDateTimeDialog,
    camera: {
      requestAccess: async () => 'granted',
      hasAccess: async () => true,
      View: TestBarcodeView,
    },
    exporter: { sendCsv: jest.fn(async () => {}), sendPdf: jest.fn(async () => {}) },
    sync: createFakeSyncServices(new FakeServer()),
    ...overrides,
  };
}
