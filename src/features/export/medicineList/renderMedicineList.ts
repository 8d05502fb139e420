import sumBy from 'lodash/sumBy';

import type { Localization } from '../../../shared/i18n/localization';
import { formatMedicineName } from '../../medicines/medicineNames';
import { findFormName } from '../../medicines/regimen/describeRegimen';
import { describeSchedule } from '../../medicines/schedule/describeSchedule';
import {
  createTextSection,
  type PageContext,
  renderFittedDocument,
  type Section,
} from '../document/pages';
import { describePatient, formatPatientIdentity } from '../document/patient';
import { type Cell, type Column, createTableSection } from '../document/table';
import type { Paragraphs } from '../document/textBlock';
import type { MedicineListData } from './currentMedicines';
import {
  type GridDose,
  listSections,
  type MedicineListRow,
  type MedicineListSection,
} from './listSections';

const NAME_WIDTH_PERCENT = 30;
const TIME_WIDTH_PERCENT = 11;
const DAY_WIDTH_PERCENT = 10;
const SCHEDULE_WIDTH_PERCENT = 36;

function describeName(
  { medicine, version }: MedicineListRow,
  localization: Localization,
): Paragraphs {
  const formName =
    medicine.form !== 'other' && findFormName(medicine.form, version.doseUnit, localization);
  return [
    {
      text: formatMedicineName({ name: medicine.name, strength: version.strength }),
      style: 'strong',
    },
    { text: formName || '', style: 'detail' },
  ];
}

function describeNotes({ notes, remarks }: MedicineListRow): Paragraphs {
  return [{ text: remarks.join('\n') }, { text: notes, style: 'detail' }];
}

function describeCell(doses: GridDose[]): Cell {
  return doses.length === 0
    ? '–'
    : doses.flatMap(({ dose, time }): Paragraphs => [
        { text: dose },
        { text: time ?? '', style: 'detail' },
      ]);
}

function listColumns(
  { kind, columns }: MedicineListSection,
  { t, formatter }: Localization,
): Column[] {
  const nameColumn = { header: t('report:medicines.name'), widthPercent: NAME_WIDTH_PERCENT };
  const gridColumns = columns.map(column =>
    column.kind === 'day'
      ? {
          header: `${column.label}\n${formatter.formatDate(column.localDate, 'shortMonthDay')}`,
          widthPercent: DAY_WIDTH_PERCENT,
        }
      : { header: column.label, widthPercent: TIME_WIDTH_PERCENT },
  );
  if (kind === 'varying') {
    return [nameColumn, ...gridColumns];
  }
  const doseColumns =
    kind === 'daily'
      ? gridColumns
      : [{ header: t('currentMedicines:column.dose'), widthPercent: SCHEDULE_WIDTH_PERCENT }];
  const notesColumn = {
    header: t('currentMedicines:column.notes'),
    widthPercent: 100 - NAME_WIDTH_PERCENT - sumBy(doseColumns, 'widthPercent'),
  };
  return [nameColumn, ...doseColumns, notesColumn];
}

function listCells(row: MedicineListRow, localization: Localization): Cell[] {
  const name = describeName(row, localization);
  const schedule = describeSchedule(row.version, localization);
  switch (row.sectionKind) {
    case 'daily':
      return [name, ...row.cells.map(describeCell), describeNotes(row)];
    case 'varying':
      return [
        [...name, { text: schedule, style: 'detail' }, ...describeNotes(row)],
        ...row.cells.map(describeCell),
      ];
    default:
      return [name, schedule, describeNotes(row)];
  }
}

function createSection(section: MedicineListSection, context: PageContext): Section {
  return createTableSection(
    {
      heading: context.t(`currentMedicines:section.${section.kind}`),
      columns: listColumns(section, context),
      rowGroups: section.rows.map(row => [listCells(row, context)]),
    },
    context,
  );
}

/** Returns a self-contained HTML document. */
export function renderMedicineList(data: MedicineListData, context: PageContext): string {
  const { t, formatter } = context;
  const title = t('currentMedicines:title');
  const creation = t('report:createdOn', { date: formatter.formatDate(data.today, 'medium') });
  const sections = listSections(data, context);

  return renderFittedDocument(
    scaledContext => ({
      title,
      firstPageHeader: `${title} · ${creation}`,
      pageHeader: `${title} · ${formatPatientIdentity(data.patient, context)}`,
      sections: [
        createTextSection(describePatient(data.patient, context), scaledContext),
        ...sections.map(section => createSection(section, scaledContext)),
        createTextSection(
          [{ text: t('currentMedicines:footnote'), style: 'detail' }],
          scaledContext,
        ),
      ],
    }),
    context,
  );
}
