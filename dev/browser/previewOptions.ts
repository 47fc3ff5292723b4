import type { CameraAccess } from '@/services/camera';
import type { BillingBehavior } from '@dev/sync/fakeBilling';

/** Controls for the preview's stand-ins. Set `window.previewOptions` before the page loads. */
export interface PreviewOptions {
  /** The address of a SQLite file to use as the diary. */
  diaryUrl?: string;
  cameraAccess?: CameraAccess;
  /** The sync server's address; null for a build without one. */
  serverUrl?: string | null;
  billingBehavior?: BillingBehavior;
}

declare global {
  interface Window {
    previewOptions?: PreviewOptions;
  }
}

export function getPreviewOptions(): PreviewOptions {
  return window.previewOptions ?? {};
}
