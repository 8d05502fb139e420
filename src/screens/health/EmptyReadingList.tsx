import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { formatLabel } from '../../features/readings/kinds/label';
import { isDefaultKindType, type ReadingKind } from '../../features/readings/kinds/readingKind';
import { type Localization, useLocalization } from '../../shared/i18n/localization';
import { useRootNavigation } from '../../shared/navigation/routes';
import { EmptyState } from '../../shared/ui/feedback/EmptyState';
import { ScreenScrollView } from '../../shared/ui/layout/ScreenScrollView';
import { getKindAppearance } from '../../widgets/readings/kindAppearance';

interface EmptyReadingListProps {
  /** Absent under "All". */
  kind?: ReadingKind;
  onLogPress: () => void;
}

function formatTitle({ type, name }: ReadingKind, localization: Localization): string {
  return isDefaultKindType(type)
    ? localization.t(`readings:empty.${type}`)
    : localization.t('readings:empty.named', { kind: formatLabel(name, localization) });
}

export function EmptyReadingList({ kind, onLogPress }: EmptyReadingListProps): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const navigation = useRootNavigation();
  return (
    <ScreenScrollView>
      <EmptyState
        {...getKindAppearance(kind ?? { type: 'bp' })}
        title={kind ? formatTitle(kind, localization) : t('readings:empty.all')}
        action={{ icon: Plus, label: t('readings:empty.action'), onPress: onLogPress }}
        secondaryAction={{
          label: t('import:title'),
          onPress: () => navigation.navigate('ImportReadings'),
        }}
      />
    </ScreenScrollView>
  );
}
