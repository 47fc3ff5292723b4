import type { ComponentType } from 'react';

import type { BarcodeSymbology } from '@/domain/barcode';

export type CameraAccess = 'granted' | 'denied' | 'unavailable';

export interface BarcodeViewProps {
  isTorchOn: boolean;
  /** Fires for every frame in which a barcode is visible. */
  onScan(digits: string, symbology: BarcodeSymbology | undefined): void;
  /** Fires when the camera cannot start. */
  onError(): void;
}

export interface BarcodeCamera {
  /** Asks for permission unless the user has already answered. */
  requestAccess(): Promise<CameraAccess>;
  /** Returns the current permission without asking. */
  hasAccess(): Promise<boolean>;
  /** Fills its parent with the camera's preview. */
  View: ComponentType<BarcodeViewProps>;
}
