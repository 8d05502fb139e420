import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { GridColumn, GridDose } from '../../features/export/medicineList/listSections';
import type { DayPart } from '../../features/export/medicineList/timeColumns';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { Icon, type IconComponent } from '../../shared/ui/icons/Icon';
import { Text } from '../../shared/ui/text/Text';

/** At a `fontScale` of 1. Fixed, so that the columns of all rows line up under one header. */
const TIME_COLUMN_WIDTH = 44;
const NAMED_COLUMN_WIDTH = 56;

const DAY_PART_ICONS: Record<DayPart, IconComponent> = {
  morning: Sunrise,
  midday: Sun,
  evening: Sunset,
  night: Moon,
};

interface DoseGridHeaderProps {
  columns: GridColumn[];
}

interface DoseGridCellsProps extends DoseGridHeaderProps {
  cells: GridDose[][];
}

/** Unlike a space, it is not made unbreakable by `Text`, so "10:30 AM" can wrap in its column. */
const THIN_SPACE = '\u2009';

/** "8 AM" for "8:00 AM". A 24-hour time keeps its minutes. */
function shortenTime(time: string): string {
  return time.replace(/:00(?=\s)/, '').replace(' ', THIN_SPACE);
}

/** The width of one column of times, at a `fontScale` of 1. */
export function getTimeColumnWidth(columns: GridColumn[]): number {
  return columns.some(column => column.kind === 'dayPart') ? NAMED_COLUMN_WIDTH : TIME_COLUMN_WIDTH;
}

function useColumnStyle(columns: GridColumn[]): { width: number } | { flex: number } {
  const { fontScale } = useWindowDimensions();
  return columns.some(column => column.kind === 'day')
    ? { flex: 1 }
    : { width: getTimeColumnWidth(columns) * fontScale };
}

export function DoseGridHeader({ columns }: DoseGridHeaderProps): ReactNode {
  const columnStyle = useColumnStyle(columns);
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.row}>
      {columns.map(column => (
        <View key={column.label} style={[styles.header, columnStyle]}>
          {column.kind !== 'day' && (
            <Icon icon={DAY_PART_ICONS[column.dayPart]} color="textSecondary" size={16} />
          )}
          <Text
            variant={column.kind === 'day' ? 'caption' : 'buttonCaption'}
            color="textSecondary"
            isCentered
          >
            {shortenTime(column.label)}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function DoseGridCells({ columns, cells }: DoseGridCellsProps): ReactNode {
  const columnStyle = useColumnStyle(columns);
  const styles = useStyles();

  function renderDose({ amount, time }: GridDose, index: number): ReactNode {
    return (
      <View key={index}>
        <Text variant="labelStrong" color="accent" isCentered>
          {amount}
        </Text>
        {time !== null && (
          <Text variant="tabLabel" color="textSecondary" isCentered>
            {shortenTime(time)}
          </Text>
        )}
      </View>
    );
  }

  return (
    <View style={styles.row}>
      {cells.map((doses, columnIndex) => (
        <View key={columnIndex} style={[styles.column, columnStyle]}>
          <View style={[styles.cell, doses.length > 0 && styles.filledCell]}>
            {doses.map(renderDose)}
            {doses.length === 0 && (
              <Text variant="label" color="textSecondary" isCentered>
                –
              </Text>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, spacing }) => ({
  row: { flexDirection: 'row' },
  header: { alignItems: 'center' },
  column: { padding: 2 },
  cell: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: 6,
    borderRadius: 12,
    backgroundColor: colors.tile,
  },
  filledCell: { backgroundColor: colors.accentSubtle },
}));
