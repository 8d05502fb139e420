import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { formatReading } from '../../features/readings/formatReading';
import { formatLabel } from '../../features/readings/kinds/label';
import type { Reading } from '../../features/readings/reading';
import { useLatestReading } from '../../features/readings/readingRepository';
import type { ReadingOccurrence } from '../../features/readings/reminders/readingOccurrences';
import { useLocalization } from '../../shared/i18n/localization';
import { useRootNavigation } from '../../shared/navigation/routes';
import { preventLineBreaks } from '../../shared/text/invisibleCharacters';
import { useToday } from '../../shared/time/useClock';
import { Button } from '../../shared/ui/buttons/Button';
import { StatusChip } from '../../shared/ui/feedback/StatusChip';
import { GradientShape } from '../../shared/ui/graphics/GradientShape';
import { ItemRow } from '../../shared/ui/rows/ItemRow';
import { getKindAppearance } from './kindAppearance';

interface ReadingReminderRowProps {
  occurrence: ReadingOccurrence;
}

/** Shows the reading that completed the occurrence, or else the latest one and a Log button. */
export function ReadingReminderRow({ occurrence }: ReadingReminderRowProps): ReactNode {
  const localization = useLocalization();
  const { t, formatter } = localization;
  const navigation = useRootNavigation();
  const today = useToday();
  const { kind, reading } = occurrence;
  const latestReading = useLatestReading(kind.id);
  const kindName = formatLabel(kind.name, localization);
  const shape = <GradientShape shape="circle" {...getKindAppearance(kind)} />;

  function describeReading(shownReading: Reading): string {
    const { localDate, localTime } = shownReading;
    return t('readings:reminder.valueAt', {
      value: preventLineBreaks(formatReading(kind, shownReading, localization)),
      when: preventLineBreaks(
        localDate === today
          ? formatter.formatTime(localTime)
          : formatter.formatInlineRelativeDate(localDate, today),
      ),
    });
  }

  if (reading !== null) {
    return (
      <ItemRow
        leading={shape}
        title={kindName}
        subtitle={describeReading(reading)}
        trailing={<StatusChip tone="success" icon={Check} label={t('readings:reminder.logged')} />}
        onPress={() => navigation.navigate('ReadingEditor', { readingId: reading.id })}
      />
    );
  }
  return (
    <ItemRow
      leading={shape}
      title={kindName}
      subtitle={
        latestReading === null
          ? t('readings:reminder.noReading')
          : t('readings:reminder.latest', { reading: describeReading(latestReading) })
      }
      control={
        <Button
          variant="tinted"
          isCompact
          label={t('readings:reminder.log')}
          accessibilityLabel={t('readings:reminder.logKind', { kind: kindName })}
          onPress={() => navigation.navigate('ReadingEditor', { kindId: kind.id })}
        />
      }
    />
  );
}
