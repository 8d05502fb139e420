import { type ReactNode, useState } from 'react';
import { type LayoutRectangle, View } from 'react-native';

import { createStyleHook } from '../../theme/createStyleHook';
import { Touchable } from '../buttons/Touchable';
import { useColumnLayout } from '../layout/useColumnLayout';
import { useIsTextLarge } from '../layout/useIsTextLarge';
import { Text } from '../text/Text';
import type { ChoiceProps, ChoiceValue } from './ChoiceProps';
import { SegmentThumb } from './SegmentThumb';

const SEGMENT_PADDING = 10;

/** Two to four short options. Segments stack when their labels do not fit on one line. */
export function SegmentedControl<Value extends ChoiceValue>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const isTextLarge = useIsTextLarge();
  const styles = useStyles();
  const [segmentLayouts, setSegmentLayouts] = useState<Record<number, LayoutRectangle>>({});
  const columns = useColumnLayout(options.length, SEGMENT_PADDING);
  const stackedWidth = options.length === 4 && !isTextLarge ? '49%' : '100%';
  const selectedIndex = options.findIndex(option => option.value === value);
  const selectedLayout = segmentLayouts[selectedIndex];

  function storeSegmentLayout(index: number, layout: LayoutRectangle): void {
    setSegmentLayouts(layouts => ({ ...layouts, [index]: layout }));
  }

  return (
    <View role="radiogroup" aria-label={label} onLayout={columns.measureRow} style={styles.track}>
      {selectedLayout && <SegmentThumb layout={selectedLayout} />}
      {options.map((option, index) => (
        <Touchable
          key={String(option.value)}
          role="radio"
          aria-checked={index === selectedIndex}
          onPress={() => onChange(option.value)}
          onLayout={event => storeSegmentLayout(index, event.nativeEvent.layout)}
          style={[
            styles.segment,
            { minWidth: columns.isOverflowing ? stackedWidth : columns.minWidth },
          ]}
        >
          <Text
            variant="labelStrong"
            color={index === selectedIndex ? 'textPrimary' : 'textSecondary'}
            isCentered
            onLayout={event => columns.measureLabel(index, event)}
          >
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radius, sizes, spacing }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.control,
    backgroundColor: colors.track,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: SEGMENT_PADDING,
    paddingVertical: spacing.sm,
  },
}));
