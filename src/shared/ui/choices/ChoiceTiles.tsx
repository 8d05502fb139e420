import clamp from 'lodash/clamp';
import { type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

import { createStyleHook } from '../../theme/createStyleHook';
import { Touchable } from '../buttons/Touchable';
import { Text } from '../text/Text';
import type { ChoiceProps, ChoiceValue } from './ChoiceProps';

const TILE_MARGIN = 3;
const TILE_BORDER_WIDTH = 2;

interface ChoiceTilesProps<Value> extends ChoiceProps<Value> {
  /** There are fewer columns if the widest label needs more room. */
  maxColumnCount: number;
  renderImage: (value: Value) => ReactNode;
}

/** A grid of equal tiles, each with an image above its label. */
export function ChoiceTiles<Value extends ChoiceValue>({
  label,
  options,
  value,
  onChange,
  maxColumnCount,
  renderImage,
}: ChoiceTilesProps<Value>): ReactNode {
  const styles = useStyles();
  const [gridWidth, setGridWidth] = useState(Infinity);
  const [labelWidths, setLabelWidths] = useState<Record<number, number>>({});
  const minCellWidth =
    Math.max(0, ...Object.values(labelWidths)) + 2 * (TILE_MARGIN + TILE_BORDER_WIDTH);
  const columnCount = clamp(Math.floor(gridWidth / minCellWidth), 1, maxColumnCount);
  // Just under an equal share, so that rounding cannot wrap the last column.
  const minWidth = `${99.9 / columnCount}%` as const;

  function storeLabelWidth(index: number, { nativeEvent }: LayoutChangeEvent): void {
    setLabelWidths(widths => ({ ...widths, [index]: nativeEvent.layout.width }));
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      onLayout={event => setGridWidth(event.nativeEvent.layout.width)}
      style={styles.grid}
    >
      {options.map((option, index) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.cell, { minWidth }]}
          >
            <View
              style={[
                styles.tile,
                columnCount === 1 && styles.rowTile,
                isSelected && styles.selected,
              ]}
            >
              {renderImage(option.value)}
              <Text
                variant="caption"
                color={isSelected ? 'accent' : 'textPrimary'}
                isCentered
                onLayout={event => storeLabelWidth(index, event)}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radius, spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -TILE_MARGIN },
  cell: { maxWidth: '100%', padding: TILE_MARGIN },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingTop: spacing.xs,
    paddingBottom: 6,
    borderWidth: TILE_BORDER_WIDTH,
    borderColor: colors.tile,
    borderRadius: radius.tile,
    backgroundColor: colors.tile,
  },
  rowTile: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.md },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSubtle },
}));
