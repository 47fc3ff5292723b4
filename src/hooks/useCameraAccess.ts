import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { CameraAccess } from '@/services/camera';

import { useServices } from './useRuntime';

interface CameraState {
  /** Undefined while the system's permission dialog is open. */
  access: CameraAccess | undefined;
  reportUnavailable(): void;
}

/** Asks for the camera once, and notices a permission that the user grants in system settings. */
export function useCameraAccess(): CameraState {
  const { camera } = useServices();
  const [access, setAccess] = useState<CameraAccess>();

  useEffect(() => {
    camera.requestAccess().then(setAccess, () => setAccess('unavailable'));
  }, [camera]);

  useEffect(() => {
    if (access !== 'denied') return;
    const subscription = AppState.addEventListener('change', () => {
      void camera.hasAccess().then((isGranted) => isGranted && setAccess('granted'));
    });
    return () => subscription.remove();
  }, [camera, access]);

  return { access, reportUnavailable: () => setAccess('unavailable') };
}
