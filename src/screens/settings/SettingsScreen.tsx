import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../shared/ui/cards/Card';
import { ScreenScrollView } from '../../shared/ui/layout/ScreenScrollView';
import { TabScreen } from '../../shared/ui/layout/TabScreen';
import { UnitsRow } from '../../widgets/readings/UnitsRow';
import { DataCard } from './DataCard';
import { LanguageRow } from './LanguageRow';
import { ProfileCard } from './ProfileCard';
import { RemindersAndLockCard } from './RemindersAndLockCard';
import { ThemeRow } from './ThemeRow';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation('navigation');

  return (
    <TabScreen title={t('settings')}>
      <ScreenScrollView>
        <ProfileCard />
        <RemindersAndLockCard />
        <Card variant="list">
          <LanguageRow />
          <ThemeRow />
          <UnitsRow />
        </Card>
        <DataCard />
      </ScreenScrollView>
    </TabScreen>
  );
}
