import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import Info from 'lucide-react-native/icons/info';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type LockMode, useLockMode } from '../../features/lock/lockState';
import { useBiometryType } from '../../features/lock/useBiometryType';
import type { RootScreenProps } from '../../shared/navigation/routes';
import { Card } from '../../shared/ui/cards/Card';
import type { ChoiceOption } from '../../shared/ui/choices/ChoiceProps';
import { RadioList } from '../../shared/ui/choices/RadioList';
import { Notice } from '../../shared/ui/feedback/Notice';
import { FormScreen } from '../../shared/ui/layout/FormScreen';
import { BIOMETRY_ICONS } from '../../widgets/lock/BiometricUnlock';

export function LockSettingsScreen({ navigation }: RootScreenProps<'LockSettings'>): ReactNode {
  const { t } = useTranslation('lock');
  const currentMode = useLockMode();
  const biometryType = useBiometryType();
  const isBiometryUnavailable = biometryType === null;

  const options: ChoiceOption<LockMode>[] = [
    {
      value: 'off',
      icon: LockKeyholeOpen,
      label: t('settings.off'),
      description: t('settings.offDescription'),
    },
    {
      value: 'password',
      icon: LockKeyhole,
      label: t('settings.password'),
      description: t('settings.passwordDescription'),
    },
    {
      value: 'biometric',
      icon: biometryType ? BIOMETRY_ICONS[biometryType] : FingerprintPattern,
      label: t(`settings.biometric.${biometryType ?? 'unknown'}`),
      description: t(
        isBiometryUnavailable ? 'settings.biometricUnavailable' : 'settings.biometricDescription',
      ),
      isDisabled: isBiometryUnavailable,
    },
  ];

  function selectMode(lockMode: LockMode): void {
    if (currentMode === 'off' && lockMode !== 'off') {
      navigation.navigate('SetPassword', { lockMode });
    } else if (lockMode !== currentMode) {
      navigation.navigate('ChangeLockMode', { lockMode });
    }
  }

  return (
    <FormScreen title={t('settings.title')}>
      <Card variant="list">
        <RadioList
          label={t('settings.title')}
          options={options}
          value={currentMode}
          onChange={selectMode}
        />
      </Card>
      <Notice icon={Info} message={t('settings.summary')} />
    </FormScreen>
  );
}
