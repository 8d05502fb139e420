import uniqBy from 'lodash/uniqBy';
import Plane from 'lucide-react-native/icons/plane';
import type { ReactNode } from 'react';

import { dismissTravelNotices } from '../../commands/doses/refreshDoseEvents';
import { useCommand } from '../../commands/useCommand';
import { formatDoseGap } from '../../features/doses/describeDose';
import type { TravelNotice } from '../../features/doses/today/travelNotices';
import { useLocalization } from '../../shared/i18n/localization';
import { Notice } from '../../shared/ui/feedback/Notice';

interface TravelGapNoticeProps {
  notices: TravelNotice[];
}

export function TravelGapNotice({ notices }: TravelGapNoticeProps): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const dismissNotices = useCommand(dismissTravelNotices);

  if (notices.length === 0) {
    return null;
  }

  // Medicines with the same gaps share a line.
  const getGapKey = (notice: TravelNotice): string =>
    `${notice.gapMinutes} ${notice.usualGapMinutes}`;
  const gaps = uniqBy(notices, getGapKey).map(notice => ({
    name: notices
      .filter(other => getGapKey(other) === getGapKey(notice))
      .map(other => other.medicineName)
      .join(', '),
    ...formatDoseGap(notice, localization),
  }));
  const lines =
    gaps.length === 1
      ? gaps.map(gap => t('today:travel.gap', gap))
      : [t('today:travel.listHeading'), ...gaps.map(gap => t('today:travel.listItem', gap))];

  return (
    <Notice
      icon={Plane}
      title={t('today:travel.title')}
      message={lines.join('\n')}
      onDismiss={dismissNotices}
    />
  );
}
