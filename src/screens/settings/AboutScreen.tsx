import FileUp from 'lucide-react-native/icons/file-up';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupCard } from '../../shared/ui/cards/GroupCard';
import { Notice } from '../../shared/ui/feedback/Notice';
import { GradientShape } from '../../shared/ui/graphics/GradientShape';
import { ScreenScrollView } from '../../shared/ui/layout/ScreenScrollView';
import { StackScreen } from '../../shared/ui/layout/StackScreen';
import { ItemRow } from '../../shared/ui/rows/ItemRow';
import { AboutHeader } from './about/AboutHeader';
import { LicenseRow } from './about/LicenseRow';

export function AboutScreen(): ReactNode {
  const { t } = useTranslation('settings');

  return (
    <StackScreen title={t('about.title')}>
      <ScreenScrollView>
        <AboutHeader />
        <GroupCard title={t('about.privacy.title')} hasDividers>
          <ItemRow
            leading={<GradientShape shape="square" color="teal" icon={ShieldCheck} />}
            title={t('about.privacy.collection.title')}
            subtitle={t('about.privacy.collection.message')}
          />
          <ItemRow
            leading={<GradientShape shape="scallop" color="blue" icon={Smartphone} />}
            title={t('about.privacy.storage.title')}
            subtitle={t('about.privacy.storage.message')}
          />
          <ItemRow
            leading={<GradientShape shape="hexagon" color="magenta" icon={FileUp} />}
            title={t('about.privacy.export.title')}
            subtitle={t('about.privacy.export.message')}
          />
        </GroupCard>
        <Notice
          icon={Stethoscope}
          title={t('about.disclaimer.title')}
          message={t('about.disclaimer.message')}
        />
        <GroupCard title={t('about.licenses.title')} hasDividers>
          <LicenseRow asset="font" />
          <LicenseRow asset="icons" />
          <LicenseRow asset="encodingDetector" />
        </GroupCard>
      </ScreenScrollView>
    </StackScreen>
  );
}
