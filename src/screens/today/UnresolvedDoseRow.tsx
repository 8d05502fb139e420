import compact from 'lodash/compact';
import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  describeChangedDose,
  describeSnooze,
  formatDayAndTime,
  formatDoseGap,
  formatMedicineNames,
} from '../../features/doses/describeDose';
import type { ShortGap, TodayDose } from '../../features/doses/today/todayDoses';
import { formatDose } from '../../features/medicines/formatDose';
import { type Localization, useLocalization } from '../../shared/i18n/localization';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { useToday } from '../../shared/time/useClock';
import { Touchable } from '../../shared/ui/buttons/Touchable';
import { Icon } from '../../shared/ui/icons/Icon';
import { useIsTextLarge } from '../../shared/ui/layout/useIsTextLarge';
import { Text } from '../../shared/ui/text/Text';
import { DoseStatusChip } from '../../widgets/doses/DoseStatusChip';
import { MedicineName } from '../../widgets/medicines/MedicineName';
import { MedicineShape } from '../../widgets/medicines/MedicineShape';
import { DoseButtons } from './DoseButtons';
import type { TodayActions } from './useTodayActions';

/** In points. With less room for the shape and the texts, the buttons move under them. */
const MIN_MAIN_WIDTH = 168;

function describeShortGap(gap: ShortGap, localization: Localization): string {
  const dueKey = gap.gapMinutes === 0 ? 'justNow' : 'due';
  return localization.t(
    `doses:shortGap.${gap.isDue ? dueKey : 'upcoming'}`,
    formatDoseGap(gap, localization),
  );
}

interface UnresolvedDoseRowProps {
  dose: TodayDose;
  actions: TodayActions;
}

export function UnresolvedDoseRow({ dose, actions }: UnresolvedDoseRowProps): ReactNode {
  const localization = useLocalization();
  const { t, formatter } = localization;
  const today = useToday();
  const isTextLarge = useIsTextLarge();
  const styles = useStyles();

  const { changedDose, cyclePosition, shortGap, status } = dose;
  const name = formatMedicineNames([dose]);
  const doseText = formatDose(dose, localization);
  const time = formatter.formatTime(dose.localTime);
  // Yesterday's dose and today's can have the same `name` and `time`.
  const spokenTime =
    dose.localDate === today
      ? time
      : t('doses:dayAndTime', formatDayAndTime(dose, today, localization));
  const instructions = compact([
    cyclePosition?.phase === 'on' && t('doses:cycleDay', { ...cyclePosition }),
    dose.notes,
  ]);
  const snoozeText = describeSnooze(dose, localization);
  const warnings = compact([
    shortGap && describeShortGap(shortGap, localization),
    changedDose && describeChangedDose(changedDose, localization),
  ]);
  const statusText = t(`doses:status.${status}`);
  const labelParts = [name, doseText, time, statusText, ...instructions, snoozeText];

  return (
    <View style={styles.row}>
      <View style={!isTextLarge && styles.line}>
        <Touchable
          aria-label={compact(labelParts).join(', ')}
          onPress={() => actions.openDose(dose)}
          style={[styles.main, !isTextLarge && styles.inlineMain]}
        >
          <MedicineShape appearance={dose} />
          <View style={!isTextLarge && styles.inlineTexts}>
            <MedicineName name={dose.medicineName} strength={dose.strength} />
            <Text variant="detail">{[doseText, ...instructions].join(' · ')}</Text>
            <View style={styles.statusLine}>
              <DoseStatusChip status={status} isCompact />
              <Text variant="caption" color="textSecondary">
                {time}
              </Text>
            </View>
            {snoozeText !== null && (
              <Text variant="caption" color="accent">
                {snoozeText}
              </Text>
            )}
          </View>
        </Touchable>
        <DoseButtons
          labelValues={{ name, time: spokenTime }}
          onSkip={() => actions.skipDose(dose)}
          onTake={() => actions.takeDoses([dose])}
        />
      </View>
      {warnings.map(warning => (
        <View key={warning} style={[styles.warning, !isTextLarge && styles.indented]}>
          {!isTextLarge && <Icon icon={History} color="warning" size={16} strokeWidth={2} />}
          <Text variant="caption" color="warning">
            {warning}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, sizes, spacing }) => ({
  row: { paddingStart: spacing.lg, paddingEnd: spacing.md },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  main: { columnGap: spacing.md, rowGap: spacing.xs, paddingVertical: spacing.sm },
  inlineMain: {
    flexGrow: 1,
    flexBasis: MIN_MAIN_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
  },
  inlineTexts: { flex: 1 },
  statusLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    paddingTop: 2,
  },
  warning: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: spacing.lg,
    backgroundColor: colors.warningSubtle,
  },
  indented: { marginStart: sizes.shape + spacing.md },
}));
