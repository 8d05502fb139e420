import Plane from 'lucide-react-native/icons/plane';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { dismissTravelNotices } from '../../commands/doses/dismissTravelNotices';
import { useCommand } from '../../commands/useCommand';
import type { TravelNotice } from '../../features/doses/today/travelNotices';
import { useFormatter } from '../../shared/i18n/FormatterContext';
import { preventLineBreaks } from '../../shared/i18n/preventLineBreaks';
import { Notice } from '../../shared/ui/feedback/Notice';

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
      duration: preventLineBreaks(formatDuration(gapMinutes)),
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
