import { useEffect, useState } from 'react';

import type { BiometryType } from '../../shared/platform/Biometrics';
import { useServices } from '../../shared/platform/PlatformServices';

/** `undefined` until the device has answered; `null` if biometrics are unavailable. */
export function useBiometryType(): BiometryType | null | undefined {
  const { appState, biometrics, logger } = useServices();
  const [biometryType, setBiometryType] = useState<BiometryType | null>();

  useEffect(() => {
    function readBiometryType(): void {
      biometrics.getBiometryType().then(setBiometryType, (error: unknown) => {
        logger.logError('getBiometryType', error);
        setBiometryType(null);
      });
    }

    readBiometryType();
    // Enrollment and consent change in the system settings, while the app is in the background.
    return appState.onChange(readBiometryType);
  }, [appState, biometrics, logger]);

  return biometryType;
}
