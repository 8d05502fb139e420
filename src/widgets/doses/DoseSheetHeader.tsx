import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { DoseListItem } from '../../features/doses/doseListItems';
import { formatDose } from '../../features/medicines/formatDose';
import { useLocalization } from '../../shared/i18n/localization';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { useToday } from '../../shared/time/useClock';
import { Text } from '../../shared/ui/text/Text';
import { MedicineShape } from '../medicines/MedicineShape';

const SHAPE_SIZE = 56;

interface DoseSheetHeaderProps {
  dose: DoseListItem;
}

export function DoseSheetHeader({ dose }: DoseSheetHeaderProps): ReactNode {
  const localization = useLocalization();
  const { t, formatter } = localization;
  const today = useToday();
  const styles = useStyles();
  const doseText = formatDose(dose, localization);
  const subtitle =
    dose.kind === 'scheduled'
      ? t('doses:sheet.due', {
          dose: doseText,
          day: formatter.formatInlineRelativeDate(dose.localDate, today),
          time: formatter.formatTime(dose.localTime),
        })
      : [doseText, t(`doses:kind.${dose.kind}`)].join(' · ');

  return (
    <View style={styles.header}>
      <MedicineShape appearance={dose} size={SHAPE_SIZE} />
      <View style={styles.texts}>
        <Text role="heading" variant="heading">
          {dose.medicineName}
        </Text>
        <Text variant="detail" color="textSecondary">
          {subtitle}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    paddingBottom: spacing.xs,
  },
  texts: { flexShrink: 1 },
}));
