import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import Info from 'lucide-react-native/icons/info';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { unlockWithBiometrics } from '../../commands/lock/unlockApp';
import { useCommand } from '../../commands/useCommand';
import { useLockMode } from '../../features/lock/lockState';
import { useBiometryType } from '../../features/lock/useBiometryType';
import type { BiometricResult, BiometryType } from '../../shared/platform/Biometrics';
import { useServices } from '../../shared/platform/PlatformServices';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { Button } from '../../shared/ui/buttons/Button';
import { Notice } from '../../shared/ui/feedback/Notice';
import type { IconComponent } from '../../shared/ui/icons/Icon';

export const BIOMETRY_ICONS: Record<BiometryType, IconComponent> = {
  faceId: ScanFace,
  touchId: FingerprintPattern,
  fingerprint: FingerprintPattern,
  face: ScanFace,
  iris: ScanEye,
};

/** In the biometric mode, prompts once by itself and then on each press of its button. */
export function BiometricUnlock(): ReactNode {
  const { t } = useTranslation('lock');
  const { useAppState } = useServices().appState;
  const isAppActive = useAppState() === 'active';
  const isEnabled = useLockMode() === 'biometric';
  const biometryType = useBiometryType();
  const requestUnlock = useCommand(unlockWithBiometrics);
  const styles = useStyles();
  const hasPromptedRef = useRef(false);
  const [result, setResult] = useState<BiometricResult | null>(null);

  async function showPrompt(): Promise<void> {
    const commandResult = await requestUnlock({
      title: t('biometrics.unlockPrompt'),
      cancelLabel: t('biometrics.usePassword'),
    });
    setResult(commandResult.isSuccess ? commandResult.value : 'unavailable');
  }
  const showInitialPrompt = useEffectEvent(showPrompt);

  // The system refuses a prompt from an inactive app, and each prompt makes the app active again.
  useEffect(() => {
    if (isEnabled && isAppActive && !hasPromptedRef.current) {
      hasPromptedRef.current = true;
      void showInitialPrompt();
    }
  }, [isAppActive, isEnabled]);

  return (
    <>
      {isEnabled && biometryType && (
        <Button
          variant="onGradientTranslucent"
          icon={BIOMETRY_ICONS[biometryType]}
          label={t(`biometrics.use.${biometryType}`)}
          onPress={showPrompt}
          style={styles.button}
        />
      )}
      {(result === 'enrollmentChanged' || result === 'unavailable') && (
        <Notice icon={Info} message={t(`biometrics.${result}`)} />
      )}
    </>
  );
}

const useStyles = createStyleHook(() => ({
  button: { alignSelf: 'center' },
}));
