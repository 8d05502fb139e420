import Plane from 'lucide-react-native/icons/plane';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { dismissTravelNotices } from '../../commands/doses/dismissTravelNotices';
import { useCommand } from '../../commands/useCommand';
import type { TravelNotice } from '../../features/doses/today/travelNotices';
import { useFormatter } from '../../shared/i18n/FormatterContext';
import { Notice } from '../../shared/ui/feedback/Notice';

// A line break in "6 h 30 min" would leave a line that reads "30 min after the last".
const NO_BREAK_SPACE = '\u00A0';

interface TravelGapNoticeProps {
  notices: TravelNotice[];
}

export function TravelGapNotice({ notices }: TravelGapNoticeProps): ReactNode {
  const { t } = useTranslation('today');
  const { formatDuration } = useFormatter();
  const dismissNotices = useCommand(dismissTravelNotices);

  if (notices.length === 0) {
    return null;
  }
  const lines = notices.map(({ medicineName, gapMinutes }) =>
    t('travel.gap', {
      name: medicineName,
      duration: formatDuration(gapMinutes).replaceAll(' ', NO_BREAK_SPACE),
    }),
  );
  return (
    <Notice
      icon={Plane}
      title={t('travel.title')}
      message={lines.join('\n\n')}
      onDismiss={dismissNotices}
    />
  );
}
