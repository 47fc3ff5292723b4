import type { ComponentType } from 'react';

import type { Catalog } from '@/catalog/types';
import type { SqlConnection } from '@/db/connection';
import type { Appearance } from '@/stores/deviceSettings';

import type { BarcodeCamera } from './camera';
import type { ConfirmRequest, DateTimeDialogProps } from './dialogs';
import type { Exporter } from './exporter';
import type { SyncServices } from './syncServices';

/** Everything that the app needs from its device. Each entry point builds one of these. */
export interface Services {
  openUserConnection(): Promise<SqlConnection>;
  openCatalog(): Promise<Catalog>;
  /** Returns milliseconds since the epoch. */
  getNow(): number;
  /** Returns a random UUID. */
  createId(): string;
  /** Resolves to true when the user confirms. */
  confirm(request: ConfirmRequest): Promise<boolean>;
  /** Makes the keyboard, alerts and pickers of the system follow `appearance`. */
  setSystemAppearance(appearance: Appearance): void;
  DateTimeDialog: ComponentType<DateTimeDialogProps>;
  camera: BarcodeCamera;
  exporter: Exporter;
  /** Null in a build without a server address. The diary then works without sync. */
  sync: SyncServices | null;
}
