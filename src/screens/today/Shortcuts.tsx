import compact from 'lodash/compact';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { useLocalization } from '../../shared/i18n/localization';
import { useRootNavigation } from '../../shared/navigation/routes';
import { ShortcutRow } from '../../shared/ui/buttons/ShortcutRow';

interface ShortcutsProps {
  canLogDose: boolean;
}

export function Shortcuts({ canLogDose }: ShortcutsProps): ReactNode {
  const { t } = useLocalization();
  const navigation = useRootNavigation();
  const shortcuts = compact([
    {
      icon: HeartPulse,
      label: t('readings:logReading'),
      onPress: () => navigation.navigate('ReadingEditor'),
    },
    canLogDose && {
      icon: Plus,
      label: t('today:logDose'),
      onPress: () => navigation.navigate('LogDose'),
    },
  ]);

  return <ShortcutRow shortcuts={shortcuts} />;
}
