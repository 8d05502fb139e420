import compact from 'lodash/compact';
import { memo, type ReactNode } from 'react';

import { formatDayAndTime, formatGapMinutes } from '../../features/doses/describeDose';
import { type AsNeededUsage, USAGE_DAY_COUNT } from '../../features/doses/recording/asNeededUsage';
import { formatDose } from '../../features/medicines/formatDose';
import { formatMedicineName } from '../../features/medicines/medicineNames';
import { type Localization, useLocalization } from '../../shared/i18n/localization';
import { useRootNavigation } from '../../shared/navigation/routes';
import { preventLineBreaks } from '../../shared/text/invisibleCharacters';
import type { LocalDate } from '../../shared/time/localDate';
import type { LocalDateTime } from '../../shared/time/timeZone';
import { useToday } from '../../shared/time/useClock';
import { Button } from '../../shared/ui/buttons/Button';
import { ItemRow } from '../../shared/ui/rows/ItemRow';
import type { DoseActions } from '../../widgets/doses/useDoseActions';
import { MedicineName } from '../../widgets/medicines/MedicineName';
import { MedicineShape } from '../../widgets/medicines/MedicineShape';

function formatInstant(
  dateTime: LocalDateTime,
  today: LocalDate,
  localization: Localization,
): string {
  const { day, time } = formatDayAndTime(dateTime, today, localization);
  return dateTime.localDate === today ? time : localization.t('doses:dayAndTime', { day, time });
}

function describeDoseCount(
  { doseCount, limits, lastTaken }: AsNeededUsage,
  today: LocalDate,
  localization: Localization,
): string {
  const { t, formatter } = localization;
  const amount = formatter.formatNumber(doseCount);
  const countText =
    limits.maxDosesPer24Hours === null
      ? t('today:asNeeded.count', { count: doseCount, amount })
      : t('today:asNeeded.countOfMaximum', { amount, maximum: limits.maxDosesPer24Hours });
  if (lastTaken === null) {
    return countText;
  }
  // The time of day matters only while the dose counts towards `doseCount`.
  const time =
    doseCount > 0
      ? formatInstant(lastTaken, today, localization)
      : preventLineBreaks(formatter.formatInlineRelativeDate(lastTaken.localDate, today));
  return `${countText} · ${t('today:asNeeded.last', { time })}`;
}

function listNoteLines(
  { limits, gapEnd, usedDayCount }: AsNeededUsage,
  today: LocalDate,
  localization: Localization,
): string[] {
  const { t } = localization;
  return compact([
    gapEnd &&
      t('today:asNeeded.gapEnd', {
        gap: formatGapMinutes(limits.minGapMinutes ?? 0, localization),
        time: formatInstant(gapEnd, today, localization),
      }),
    usedDayCount > 0 && t('today:asNeeded.usedDays', { usedDayCount, dayCount: USAGE_DAY_COUNT }),
  ]);
}

interface AsNeededRowProps {
  usage: AsNeededUsage;
  onLog: DoseActions['logAsNeededDose'];
}

/** The button logs the usual dose now. The row opens the form, for another time or amount. */
export const AsNeededRow = memo(function AsNeededRow({
  usage,
  onLog,
}: AsNeededRowProps): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const navigation = useRootNavigation();
  const today = useToday();

  const { medicine, strength, usualDose } = usage;
  const name = formatMedicineName({ name: medicine.name, strength });
  const doseText = formatDose(usualDose, localization);
  const instructions = compact([doseText, medicine.notes]).join(' · ');

  return (
    <ItemRow
      leading={<MedicineShape appearance={medicine} />}
      title={<MedicineName name={medicine.name} strength={strength} />}
      subtitle={`${instructions}\n${describeDoseCount(usage, today, localization)}`}
      note={listNoteLines(usage, today, localization).join('\n')}
      onPress={() => navigation.navigate('LogDose', { medicineId: medicine.id })}
      control={
        <Button
          variant="tinted"
          isCompact
          label={t('today:asNeeded.log')}
          accessibilityLabel={t('today:asNeeded.logLabel', { name, dose: doseText })}
          onPress={() => onLog(usage)}
        />
      }
    />
  );
});
