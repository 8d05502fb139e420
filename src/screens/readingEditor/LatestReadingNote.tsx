import type { ReactNode } from 'react';

import { formatReading } from '../../features/readings/formatReading';
import { type ReadingKind } from '../../features/readings/kinds/readingKind';
import type { Reading } from '../../features/readings/reading';
import { useLocalization } from '../../shared/i18n/localization';
import { preventLineBreaks } from '../../shared/text/invisibleCharacters';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { useToday } from '../../shared/time/useClock';
import { Text } from '../../shared/ui/text/Text';

interface LatestReadingNoteProps {
  kind: ReadingKind;
  reading: Reading;
}

export function LatestReadingNote({ kind, reading }: LatestReadingNoteProps): ReactNode {
  const localization = useLocalization();
  const { t, formatter } = localization;
  const today = useToday();
  const styles = useStyles();

  return (
    <Text variant="detail" color="textSecondary" style={styles.note}>
      {t('readings:editor.lastReading', {
        value: preventLineBreaks(formatReading(kind, reading, localization)),
        day: formatter.formatInlineRelativeDate(reading.localDate, today),
        time: formatter.formatTime(reading.localTime),
      })}
    </Text>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  note: { paddingHorizontal: spacing.md },
}));
