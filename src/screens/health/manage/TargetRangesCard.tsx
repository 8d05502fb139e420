import type { ReactNode } from 'react';

import { useReadingKinds } from '../../../features/readings/kinds/kindRepository';
import type { ReadingKind } from '../../../features/readings/kinds/readingKind';
import { describeTargetRange } from '../../../features/readings/kinds/targetRangeForm';
import { useLocalization } from '../../../shared/i18n/localization';
import { useRootNavigation } from '../../../shared/navigation/routes';
import { GroupCard } from '../../../shared/ui/cards/GroupCard';
import { KindRow } from './KindRow';

export function TargetRangesCard(): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const navigation = useRootNavigation();
  const enabledKinds = useReadingKinds().filter(kind => kind.isEnabled);

  function describeKind(kind: ReadingKind): string {
    const range = describeTargetRange(kind, localization);
    if (range === null) {
      return t('readings:target.none');
    }
    return kind.hasTargetRange ? t('readings:target.own', { range }) : range;
  }

  return (
    <GroupCard title={t('readings:manage.targets')} hasDividers>
      {enabledKinds.map(kind => (
        <KindRow
          key={kind.id}
          kind={kind}
          description={describeKind(kind)}
          onPress={() => navigation.navigate('TargetRange', { kindId: kind.id })}
        />
      ))}
    </GroupCard>
  );
}
