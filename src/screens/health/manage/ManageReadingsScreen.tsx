import ListPlus from 'lucide-react-native/icons/list-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRootNavigation } from '../../../shared/navigation/routes';
import { Card } from '../../../shared/ui/cards/Card';
import { FormScreen } from '../../../shared/ui/layout/FormScreen';
import { ListRow } from '../../../shared/ui/rows/ListRow';
import { ImportReadingsRow } from '../../../widgets/import/ImportReadingsRow';
import { NoAdviceNote } from '../../../widgets/readings/NoAdviceNote';
import { UnitsRow } from '../../../widgets/readings/UnitsRow';
import { RemindersCard } from './RemindersCard';
import { TargetRangesCard } from './TargetRangesCard';

export function ManageReadingsScreen(): ReactNode {
  const { t } = useTranslation('readings');
  const navigation = useRootNavigation();

  return (
    <FormScreen title={t('manage.title')}>
      <Card variant="list">
        <ListRow
          icon={ListPlus}
          title={t('manage.kinds')}
          description={t('manage.kindsDescription')}
          onPress={() => navigation.navigate('ReadingKinds')}
        />
        <UnitsRow />
        <ImportReadingsRow />
      </Card>
      <RemindersCard />
      <TargetRangesCard />
      <NoAdviceNote />
    </FormScreen>
  );
}
