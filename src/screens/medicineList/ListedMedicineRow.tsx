import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { GridColumn, MedicineListRow } from '../../features/export/medicineList/listSections';
import { formatUnitName } from '../../features/medicines/formatDose';
import { findFormName } from '../../features/medicines/regimen/describeRegimen';
import {
  describeDaysAndTimes,
  describeSchedule,
} from '../../features/medicines/schedule/describeSchedule';
import { type Localization, useLocalization } from '../../shared/i18n/localization';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { spacing } from '../../shared/theme/tokens';
import { getImageAccessibilityProps } from '../../shared/ui/graphics/svgProps';
import { useIsTextLarge } from '../../shared/ui/layout/useIsTextLarge';
import { Text } from '../../shared/ui/text/Text';
import { MedicineName } from '../../widgets/medicines/MedicineName';
import { MedicineShape } from '../../widgets/medicines/MedicineShape';
import { DoseGridCells, DoseGridHeader, getTimeColumnWidth } from './DoseGrid';

const SHAPE_SIZE = 36;
/** The screen's gutters, the row's padding, and the shape with its gap. */
const FIXED_WIDTH = 4 * spacing.md + SHAPE_SIZE + spacing.sm;
/** With less room beside the cells, the name and strength take a whole line above them. */
const MIN_NAME_WIDTH = 150;
/** With less room for the unit, the cells move under it. */
const MIN_UNIT_WIDTH = 90;
/** Longer notes take a whole line under the cells. */
const MAX_INLINE_NOTES_LENGTH = 15;

interface ListedMedicineRowProps {
  row: MedicineListRow;
  columns: GridColumn[];
}

/** With `hasGrid` it starts with the unit, which the amounts in the cells lack. */
function describeDosing(
  { medicine, version, sectionKind }: MedicineListRow,
  hasGrid: boolean,
  localization: Localization,
): string[] {
  const { doseUnit, schedule } = version;
  if (sectionKind !== 'daily' && sectionKind !== 'varying') {
    const formName = findFormName(medicine.form, doseUnit, localization);
    return compact([formName, describeSchedule(version, localization)]);
  }
  return compact([
    hasGrid && formatUnitName(doseUnit, localization),
    sectionKind === 'varying' && describeDaysAndTimes(schedule, localization),
  ]);
}

export function ListedMedicineRow({ row, columns }: ListedMedicineRowProps): ReactNode {
  const localization = useLocalization();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const isTextLarge = useIsTextLarge();
  const styles = useStyles();
  const { medicine, version, sectionKind, cells, notes, remarks } = row;
  const doseLines = columns.flatMap(({ label }, index) =>
    (cells[index] ?? []).map(({ dose, time }) => `${time ?? label}: ${dose}`),
  );

  const hasGrid = !isTextLarge && doseLines.length > 0;
  const timeGridWidth = sectionKind === 'daily' ? columns.length * getTimeColumnWidth(columns) : 0;
  const isNameInline = (windowWidth - FIXED_WIDTH) / fontScale >= timeGridWidth + MIN_NAME_WIDTH;
  const areNotesInline =
    isNameInline && sectionKind === 'daily' && notes.length <= MAX_INLINE_NOTES_LENGTH;
  const details = compact([
    ...describeDosing(row, hasGrid, localization),
    areNotesInline && notes,
  ]).join(' · ');
  const name = <MedicineName name={medicine.name} strength={version.strength} />;
  const gridProps = getImageAccessibilityProps(doseLines.join(', '));

  return (
    <View style={styles.row}>
      <View style={styles.medicine}>
        {!isTextLarge && (
          <View style={styles.shape}>
            <MedicineShape appearance={medicine} size={SHAPE_SIZE} />
          </View>
        )}
        <View style={styles.body}>
          {!isNameInline && name}
          <View style={styles.line}>
            <View style={[styles.texts, { flexBasis: MIN_UNIT_WIDTH * fontScale }]}>
              {isNameInline && name}
              {details !== '' && (
                <Text variant="detail" color="textSecondary">
                  {details}
                </Text>
              )}
            </View>
            {hasGrid && sectionKind === 'daily' && (
              <View {...gridProps}>
                <DoseGridCells columns={columns} cells={cells} />
              </View>
            )}
          </View>
          {isTextLarge && doseLines.length > 0 && (
            <Text variant="label">{doseLines.join('\n')}</Text>
          )}
          {notes !== '' && !areNotesInline && (
            <Text variant="detail" color="textSecondary">
              {notes}
            </Text>
          )}
          {remarks.map(remark => (
            <Text key={remark} variant="label" color="accent">
              {remark}
            </Text>
          ))}
        </View>
      </View>
      {hasGrid && sectionKind === 'varying' && (
        <View {...gridProps}>
          <DoseGridHeader columns={columns} />
          <DoseGridCells columns={columns} cells={cells} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(() => ({
  row: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: 10 },
  medicine: { flexDirection: 'row', gap: spacing.sm },
  shape: { paddingTop: 2 },
  body: { flex: 1, gap: 2 },
  // With `flex-end`, cells that are wider than `body` extend under the shape.
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  texts: { flexGrow: 1 },
}));
