import type { BarcodeCamera } from '@/services/camera';

import { getPreviewOptions } from './previewOptions';

/** Shows no picture and scans nothing; type the digits instead. */
export const browserCamera: BarcodeCamera = {
  requestAccess: async () => getPreviewOptions().cameraAccess ?? 'unavailable',
  hasAccess: async () => getPreviewOptions().cameraAccess === 'granted',
  View: () => null,
};
