import sortBy from 'lodash/sortBy';
import uniqueId from 'lodash/uniqueId';

import type { Regimen } from '../../../src/features/medicines/schedule/schedule';
import { addDays, countDays } from './calendar';

export interface PrescribedDose {
  localDate: string;
  localTime: string;
  doseAmount: number;
}

/** Returns `undefined` for a date without doses. */
function findDayAmount({ doseAmount, schedule }: Regimen, date: string): number | undefined {
  const { repeat, startDate } = schedule;
  const dayIndex = countDays(startDate, date);
  const weekday = new Date(date).getUTCDay() || 7;
  const getAmountIf = (isDoseDay: boolean) => (isDoseDay ? doseAmount : undefined);

  switch (repeat.kind) {
    case 'daily':
      return doseAmount;
    case 'weekdays':
      return getAmountIf(repeat.weekdays.some(day => day === weekday));
    case 'interval':
      return getAmountIf(dayIndex % repeat.intervalDays === 0);
    case 'weekdayAmounts':
      return repeat.amounts.find(amount => amount.weekday === weekday)?.doseAmount;
    case 'cycle':
      return getAmountIf(dayIndex % (repeat.onDayCount + repeat.offDayCount) < repeat.onDayCount);
    case 'taper':
      return repeat.steps.flatMap(step => Array(step.dayCount).fill(step.doseAmount))[dayIndex];
    case 'monthly': {
      const day = new Date(date).getUTCDate();
      const isLastDay = addDays(date, 1).endsWith('-01');
      return getAmountIf(day === repeat.dayOfMonth || (isLastDay && day < repeat.dayOfMonth));
    }
    case 'asNeeded':
      return undefined;
  }
}

export function listPrescribedDoses(regimen: Regimen, localDate: string): PrescribedDose[] {
  const { doseTimes, startDate, endDate } = regimen.schedule;
  const isInCourse = localDate >= startDate && (endDate === null || localDate <= endDate);
  const dayAmount = isInCourse ? findDayAmount(regimen, localDate) : undefined;
  if (dayAmount === undefined) {
    return [];
  }
  return doseTimes.map(({ localTime, doseAmount }) => ({
    localDate,
    localTime,
    doseAmount: doseAmount ?? dayAmount,
  }));
}

function toMinutes(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** An unchanged time keeps its id, and a removed time passes its id to the nearest added one. */
export function assignTimeIds(
  { schedule }: Regimen,
  oldTimeIds: [localTime: string, timeId: string][],
): Record<string, string> {
  const times = schedule.doseTimes.map(time => time.localTime);
  const pairs = oldTimeIds.flatMap(([oldTime, id]) =>
    times.map(time => ({ time, id, distance: Math.abs(toMinutes(oldTime) - toMinutes(time)) })),
  );
  const idsByTime: Record<string, string> = {};
  for (const { time, id } of sortBy(pairs, 'distance')) {
    if (!Object.values(idsByTime).includes(id)) {
      idsByTime[time] ??= id;
    }
  }
  return Object.fromEntries(times.map(time => [time, idsByTime[time] ?? uniqueId()]));
}
