import type { CameraAccess } from '@/services/camera';

/** Controls for the preview's stand-ins. Set `window.previewOptions` before the page loads. */
export interface PreviewOptions {
  /** The address of a SQLite file to use as the diary. */
  diaryUrl?: string;
  cameraAccess?: CameraAccess;
}

declare global {
  interface Window {
    previewOptions?: PreviewOptions;
  }
}

export function getPreviewOptions(): PreviewOptions {
  return window.previewOptions ?? {};
}
