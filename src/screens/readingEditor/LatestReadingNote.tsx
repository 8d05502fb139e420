import type { ReactNode } from 'react';

import { formatReading } from '../../features/readings/formatReading';
import type { Reading } from '../../features/readings/reading';
import { useReadingLocalization } from '../../features/readings/useReadingLocalization';
import { preventLineBreaks } from '../../shared/i18n/preventLineBreaks';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { useToday } from '../../shared/time/useClock';
import { Text } from '../../shared/ui/text/Text';

interface LatestReadingNoteProps {
  reading: Reading;
}

export function LatestReadingNote({ reading }: LatestReadingNoteProps): ReactNode {
  const localization = useReadingLocalization();
  const { t, formatter } = localization;
  const today = useToday();
  const styles = useStyles();

  return (
    <Text variant="detail" color="textSecondary" style={styles.note}>
      {t('readings:editor.lastReading', {
        value: preventLineBreaks(formatReading(reading, localization)),
        day: formatter.formatInlineRelativeDate(reading.localDate, today),
        time: formatter.formatTime(reading.localTime),
      })}
    </Text>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  note: { paddingHorizontal: spacing.md },
}));
