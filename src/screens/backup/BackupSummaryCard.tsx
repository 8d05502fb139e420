import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Pill from 'lucide-react-native/icons/pill';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Backup } from '../../features/backup/parsePayload';
import { toJpegDataUri } from '../../features/profile/profileDraft';
import { useFormatter } from '../../shared/i18n/localization';
import { sizes } from '../../shared/theme/tokens';
import { toLocalDateTime } from '../../shared/time/timeZone';
import { useTimeZone, useToday } from '../../shared/time/useClock';
import { Card } from '../../shared/ui/cards/Card';
import { GroupCard } from '../../shared/ui/cards/GroupCard';
import { Avatar } from '../../shared/ui/graphics/Avatar';
import { ItemRow } from '../../shared/ui/rows/ItemRow';
import { ListRow } from '../../shared/ui/rows/ListRow';

interface BackupSummaryCardProps {
  backup: Backup;
}

export function BackupSummaryCard({ backup }: BackupSummaryCardProps): ReactNode {
  const { t } = useTranslation('backup');
  const { formatInlineRelativeDate, formatNumber, formatTime } = useFormatter();
  const today = useToday();
  const { createdAt, photoJpegBase64, summary } = backup;
  const { localDate, localTime } = toLocalDateTime(createdAt, useTimeZone());
  const photoUri = photoJpegBase64 && toJpegDataUri(photoJpegBase64);

  return (
    <GroupCard title={t('summary.title')}>
      <Card variant="list">
        <ItemRow
          leading={<Avatar name={summary.profileName} photoUri={photoUri} size={sizes.shape} />}
          title={summary.profileName}
          subtitle={t('summary.createdAt', {
            day: formatInlineRelativeDate(localDate, today),
            time: formatTime(localTime),
          })}
        />
        <ListRow
          icon={Pill}
          title={t('summary.medicines')}
          value={formatNumber(summary.medicineCount)}
        />
        <ListRow
          icon={CalendarCheck}
          title={t('summary.doses')}
          value={formatNumber(summary.resolvedDoseCount)}
        />
        <ListRow
          icon={HeartPulse}
          title={t('summary.readings')}
          value={formatNumber(summary.readingCount)}
        />
      </Card>
    </GroupCard>
  );
}
