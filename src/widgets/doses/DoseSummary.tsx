import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatDayAndTime } from '../../features/doses/describeDose';
import type { DoseDetails } from '../../features/doses/recording/doseDetails';
import { formatDose } from '../../features/medicines/formatDose';
import { useLocalization } from '../../shared/i18n/localization';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { useToday } from '../../shared/time/useClock';
import { useIsTextLarge } from '../../shared/ui/layout/useIsTextLarge';
import { Text } from '../../shared/ui/text/Text';
import { MedicineName } from '../medicines/MedicineName';
import { MedicineShape } from '../medicines/MedicineShape';

const SHAPE_SIZE = 56;

interface DoseSummaryProps {
  dose: DoseDetails;
}

/** Says which dose a sheet or form is about, with the medicine's notes and its previous note. */
export function DoseSummary({ dose }: DoseSummaryProps): ReactNode {
  const localization = useLocalization();
  const { t, formatter } = localization;
  const today = useToday();
  const isTextLarge = useIsTextLarge();
  const styles = useStyles();

  const { kind, previousNote } = dose;
  const doseText = formatDose(dose, localization);
  const lines = compact([
    kind === 'scheduled'
      ? t('doses:sheet.due', { dose: doseText, ...formatDayAndTime(dose, today, localization) })
      : `${doseText} · ${t(`doses:kind.${kind}`)}`,
    dose.notes,
    previousNote &&
      t('doses:sheet.previousNote', {
        day: formatter.formatInlineRelativeDate(previousNote.localDate, today),
        note: previousNote.note,
      }),
  ]);

  return (
    <View style={[styles.summary, !isTextLarge && styles.inline]}>
      <MedicineShape appearance={dose} size={SHAPE_SIZE} />
      <View style={styles.texts}>
        <MedicineName
          role="heading"
          variant="heading"
          name={dose.medicineName}
          strength={dose.strength}
        />
        {lines.map(line => (
          <Text key={line} variant="detail" color="textSecondary">
            {line}
          </Text>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  summary: { gap: spacing.md, paddingBottom: spacing.xs },
  inline: { flexDirection: 'row', alignItems: 'center' },
  texts: { flexShrink: 1 },
}));
