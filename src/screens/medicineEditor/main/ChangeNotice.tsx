import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';

import type { SavedMedicine } from '../../../features/medicines/editor/editorValues';
import { useLocalization } from '../../../shared/i18n/localization';
import { useToday } from '../../../shared/time/useClock';
import { Notice } from '../../../shared/ui/feedback/Notice';

interface ChangeNoticeProps {
  saved: SavedMedicine;
}

/** Says that the editor holds a planned change, and not the regimen in force. */
export function ChangeNotice({ saved: { editScope, version } }: ChangeNoticeProps): ReactNode {
  const { t, formatter } = useLocalization();
  const today = useToday();
  const date = formatter.formatDate(version.effectiveDate, 'long');

  if (editScope === 'plannedChange') {
    return <Notice icon={CalendarClock} message={t('medicineEditor:plannedChange', { date })} />;
  }
  return (
    <Notice
      icon={CalendarClock}
      title={
        version.effectiveDate > today
          ? t('medicineOverview:newChange.follows', { date })
          : t('medicineOverview:newChange.title')
      }
      message={t('medicineOverview:newChange.message')}
    />
  );
}
