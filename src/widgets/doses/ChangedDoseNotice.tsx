import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';

import type { Dose } from '../../features/medicines/dose';
import { formatDose } from '../../features/medicines/formatDose';
import { useLocalization } from '../../shared/i18n/localization';
import { preventLineBreaks } from '../../shared/i18n/preventLineBreaks';
import { Notice } from '../../shared/ui/feedback/Notice';

interface ChangedDoseNoticeProps {
  changedDose: Dose;
}

export function ChangedDoseNotice({ changedDose }: ChangedDoseNoticeProps): ReactNode {
  const localization = useLocalization();
  const dose = preventLineBreaks(formatDose(changedDose, localization));

  return (
    <Notice tone="warning" icon={Info} message={localization.t('doses:changedDose', { dose })} />
  );
}
