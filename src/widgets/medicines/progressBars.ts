import compact from 'lodash/compact';
import type { ComponentProps } from 'react';

import type { MedicineOverview, SupplyOverview } from '../../features/doses/medicineOverviews';
import type { Medicine } from '../../features/medicines/medicine';
import { getVersionOnDate, isInUseOnDate } from '../../features/medicines/regimen/regimenHistory';
import { findCourseProgress } from '../../features/medicines/schedule/course';
import { findCyclePosition } from '../../features/medicines/schedule/doseDays';
import { formatSupplyCount } from '../../features/medicines/supply/supplyUnits';
import type { Localization } from '../../shared/i18n/localization';
import { countDaysBetween, type LocalDate } from '../../shared/time/localDate';
import { type ProgressBar } from '../../shared/ui/progress/ProgressBar';

type BarProps = ComponentProps<typeof ProgressBar>;

function findCourseBar(
  { medicine, remainingDoseCount }: MedicineOverview,
  today: LocalDate,
  { t }: Localization,
): BarProps | null {
  const { schedule } = getVersionOnDate(medicine, today);
  const course = findCourseProgress(schedule, today);
  if (course && schedule.courseLength && remainingDoseCount !== null) {
    return {
      label: t('medicineList:progress.course'),
      value: t('medicineList:progress.dosesLeft', { count: remainingDoseCount }),
      progress: 1 - remainingDoseCount / schedule.courseLength.count,
    };
  }
  return (
    course && {
      label: t('medicineList:progress.course'),
      value: t('medicineList:progress.daysLeft', { count: course.remainingDayCount }),
      progress: 1 - course.remainingDayCount / course.dayCount,
    }
  );
}

function findCycleBar(medicine: Medicine, today: LocalDate, { t }: Localization): BarProps | null {
  const position = findCyclePosition(getVersionOnDate(medicine, today).schedule, today);
  if (position === null || !isInUseOnDate(medicine, today)) {
    return null;
  }
  const { phase, dayNumber, dayCount } = position;
  return {
    label: t(`medicineList:progress.cyclePhase.${phase}`),
    value: t('medicineList:progress.cycleDay', { dayNumber, dayCount }),
    progress: dayNumber / dayCount,
  };
}

export function getSupplyBar(
  { remainingUnits, fullUnits, runOutDate, isRefillDue }: SupplyOverview,
  today: LocalDate,
  { t, formatter }: Localization,
): BarProps {
  const amount = formatSupplyCount(remainingUnits, formatter);
  const value =
    runOutDate === null || remainingUnits <= 0
      ? t('medicineList:progress.unitsLeft', { amount })
      : t('medicineList:progress.unitsAndDaysLeft', {
          amount,
          count: countDaysBetween(today, runOutDate),
        });
  return {
    label: t(isRefillDue ? 'medicineList:progress.refillSoon' : 'medicineList:progress.supply'),
    value,
    progress: fullUnits > 0 ? Math.max(remainingUnits, 0) / fullUnits : 0,
    tone: isRefillDue ? 'warning' : 'info',
  };
}

/** Only an active medicine makes progress. */
export function listProgressBars(
  overview: MedicineOverview,
  today: LocalDate,
  localization: Localization,
): BarProps[] {
  const { medicine, status, supply } = overview;
  if (status !== 'active') {
    return [];
  }
  return compact([
    findCourseBar(overview, today, localization),
    findCycleBar(medicine, today, localization),
    supply && getSupplyBar(supply, today, localization),
  ]);
}
