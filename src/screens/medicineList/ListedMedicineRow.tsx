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
import { getImageAccessibilityProps } from '../../shared/ui/graphics/svgProps';
import { useIsTextLarge } from '../../shared/ui/layout/useIsTextLarge';
import { Text } from '../../shared/ui/text/Text';
import { MedicineName } from '../../widgets/medicines/MedicineName';
import { MedicineShape } from '../../widgets/medicines/MedicineShape';
import { DoseGridCells, DoseGridHeader } from './DoseGrid';

const SHAPE_SIZE = 36;
/** With less room for the name than this, the cells move under it. */
const MIN_NAME_WIDTH = 150;

interface ListedMedicineRowProps {
  row: MedicineListRow;
  columns: GridColumn[];
}

/** Gives the bare amounts in the cells their meaning. */
function describeDosing(
  { medicine, version, sectionKind }: MedicineListRow,
  localization: Localization,
): string[] {
  const { doseUnit, schedule } = version;
  const formName = findFormName(medicine.form, doseUnit, localization);
  const unitName = formatUnitName(doseUnit, localization);
  switch (sectionKind) {
    case 'daily':
      return [unitName];
    case 'varying':
      return [unitName, describeDaysAndTimes(schedule, localization)];
    default:
      return compact([formName, describeSchedule(version, localization)]);
  }
}

export function ListedMedicineRow({ row, columns }: ListedMedicineRowProps): ReactNode {
  const localization = useLocalization();
  const { fontScale } = useWindowDimensions();
  const isTextLarge = useIsTextLarge();
  const styles = useStyles();
  const { medicine, version, sectionKind, cells, notes, remarks } = row;
  const doseLines = columns.flatMap(({ label }, index) =>
    (cells[index] ?? []).map(({ dose, time }) => `${time ?? label}: ${dose}`),
  );

  return (
    <View style={styles.row}>
      <View
        accessible
        role="group"
        style={[styles.medicine, { flexBasis: MIN_NAME_WIDTH * fontScale }]}
      >
        {!isTextLarge && <MedicineShape appearance={medicine} size={SHAPE_SIZE} />}
        <View style={styles.texts}>
          <MedicineName name={medicine.name} strength={version.strength} />
          <Text variant="detail" color="textSecondary">
            {describeDosing(row, localization).join(' · ')}
          </Text>
          {isTextLarge && doseLines.length > 0 && (
            <Text variant="label">{doseLines.join('\n')}</Text>
          )}
        </View>
      </View>
      {!isTextLarge && doseLines.length > 0 && (
        <View
          {...getImageAccessibilityProps(doseLines.join(', '))}
          style={sectionKind === 'varying' ? styles.weekGrid : styles.timeGrid}
        >
          {sectionKind === 'varying' && <DoseGridHeader columns={columns} />}
          <DoseGridCells columns={columns} cells={cells} />
        </View>
      )}
      {notes.length + remarks.length > 0 && (
        <View style={[styles.notes, !isTextLarge && styles.indented]}>
          {notes !== '' && (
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
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  medicine: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
  },
  texts: { flex: 1 },
  timeGrid: { marginStart: 'auto' },
  weekGrid: { width: '100%', paddingVertical: spacing.xs },
  notes: { width: '100%' },
  indented: { paddingStart: SHAPE_SIZE + spacing.sm },
}));
