import compact from 'lodash/compact';
import map from 'lodash/map';
import uniqBy from 'lodash/uniqBy';
import upperFirst from 'lodash/upperFirst';

import type { Localization } from '../../../shared/i18n/localization';
import {
  addDays,
  type DateRange,
  getWeekday,
  listDates,
  type LocalDate,
  WEEKDAYS,
} from '../../../shared/time/localDate';
import { formatDose, formatDoseAmount } from '../../medicines/formatDose';
import { appendStrength } from '../../medicines/regimen/describeRegimen';
import { listDosesOnDate } from '../../medicines/regimen/regimenHistory';
import {
  type CurrentMedicine,
  type MedicineListData,
  SECTION_KINDS,
  type SectionKind,
} from './currentMedicines';
import { listRemarks } from './listRemarks';
import { type DayPart, listTimeColumns, type TimeColumn } from './timeColumns';

/** A `dayPart` column holds several times, which its cells state. */
export type GridColumn = { label: string } & (
  { kind: 'time' | 'dayPart'; dayPart: DayPart } | { kind: 'day'; localDate: LocalDate }
);

export interface GridDose {
  /** Without the row's unit: "1½", or "2 × 20" for a day with two doses. */
  amount: string;
  /** With its unit: "1½ tablets". */
  dose: string;
  /** `null` if the column or the row states the time. */
  time: string | null;
}

export interface MedicineListRow extends CurrentMedicine {
  /** The purpose and the notes in one text. Empty without either. */
  notes: string;
  remarks: string[];
  /** The doses of each column. */
  cells: GridDose[][];
}

/** What the screen and the PDF both show. Only `daily` and `varying` have columns. */
export interface MedicineListSection {
  kind: SectionKind;
  columns: GridColumn[];
  rows: MedicineListRow[];
}

interface Grid {
  columns: GridColumn[];
  listCells: (entry: CurrentMedicine) => GridDose[][];
}

function createTimeGrid(entries: CurrentMedicine[], localization: Localization): Grid {
  const { t, formatter } = localization;
  const columns = listTimeColumns(entries.flatMap(entry => map(entry.dailyDoses, 'localTime')));

  function listCellDoses(
    { dailyDoses, version }: CurrentMedicine,
    { times }: TimeColumn,
  ): GridDose[] {
    return times
      .flatMap(time => dailyDoses.filter(dose => dose.localTime === time))
      .map(({ doseAmount, localTime }) => {
        const dose = { doseAmount, doseUnit: version.doseUnit };
        return {
          amount: formatDoseAmount(dose, localization),
          dose: formatDose(dose, localization),
          time: times.length > 1 ? formatter.formatTime(localTime) : null,
        };
      });
  }

  return {
    columns: columns.map(({ dayPart, times }) => ({
      kind: times.length > 1 ? 'dayPart' : 'time',
      dayPart,
      label:
        times.length > 1
          ? t(`currentMedicines:dayPart.${dayPart}`)
          : times.map(formatter.formatTime).join(),
    })),
    listCells: entry => columns.map(column => listCellDoses(entry, column)),
  };
}

function createWeekGrid(week: DateRange, localization: Localization): Grid {
  const dates = listDates(week);

  function listCellDoses({ medicine, version }: CurrentMedicine, date: LocalDate): GridDose[] {
    const doses = listDosesOnDate(medicine, date);
    const hasEqualDoses = doses.length > 1 && uniqBy(doses, 'doseAmount').length === 1;
    const prefix = hasEqualDoses ? `${doses.length} × ` : '';

    return (hasEqualDoses ? doses.slice(0, 1) : doses).map(
      ({ doseAmount, version: doseVersion }) => {
        const { doseUnit, strength } = doseVersion;
        const dose = prefix + formatDose({ doseAmount, doseUnit }, localization);
        if (doseUnit === version.doseUnit && strength === version.strength) {
          return {
            amount: prefix + formatDoseAmount({ doseAmount, doseUnit }, localization),
            dose,
            time: null,
          };
        }
        // `doseVersion` is planned, and has another unit or strength than the row.
        const fullDose = appendStrength(dose, doseVersion, localization);
        return { amount: fullDose, dose: fullDose, time: null };
      },
    );
  }

  return {
    columns: dates.map(localDate => ({
      kind: 'day',
      localDate,
      label: localization.formatter.formatWeekday(getWeekday(localDate), 'short'),
    })),
    listCells: entry => dates.map(date => listCellDoses(entry, date)),
  };
}

/** Omits the sections without a medicine. */
export function listSections(
  { medicines, today }: MedicineListData,
  localization: Localization,
): MedicineListSection[] {
  const week = { startDate: today, endDate: addDays(today, WEEKDAYS.length - 1) };
  const listEntries = (kind: SectionKind): CurrentMedicine[] =>
    medicines.filter(entry => entry.sectionKind === kind);
  const grids: Partial<Record<SectionKind, Grid>> = {
    daily: createTimeGrid(listEntries('daily'), localization),
    varying: createWeekGrid(week, localization),
  };

  function createRow(entry: CurrentMedicine): MedicineListRow {
    const { purpose, notes } = entry.medicine;
    const purposeText = purpose && localization.t('medicineOverview:purpose', { purpose });
    return {
      ...entry,
      notes: upperFirst(compact([purposeText, notes]).join(' · ')),
      remarks: listRemarks(entry, week, localization),
      cells: grids[entry.sectionKind]?.listCells(entry) ?? [],
    };
  }

  return SECTION_KINDS.map(kind => ({
    kind,
    columns: grids[kind]?.columns ?? [],
    rows: listEntries(kind).map(createRow),
  })).filter(section => section.rows.length > 0);
}
