import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { createStyleHook } from '../../../shared/theme/createStyleHook';
import { DRAWING_COLORS, type DrawingColor, drawingPalette } from '../../../shared/theme/drawings';
import { Touchable } from '../../../shared/ui/buttons/Touchable';
import type { ChoiceProps } from '../../../shared/ui/choices/ChoiceProps';
import { Field } from '../../../shared/ui/fields/Field';
import { Icon } from '../../../shared/ui/icons/Icon';
import { useIsTextLarge } from '../../../shared/ui/layout/useIsTextLarge';

const SWATCH_SIZE = 32;
const MIN_SINGLE_ROW_WINDOW_WIDTH = 390;

export function ColorSwatches({
  label,
  value,
  onChange,
}: Omit<ChoiceProps<DrawingColor>, 'options'>): ReactNode {
  const { t } = useTranslation('medicineEditor');
  const { width } = useWindowDimensions();
  const isTextLarge = useIsTextLarge();
  const styles = useStyles();
  const isSingleRow = width >= MIN_SINGLE_ROW_WINDOW_WIDTH && !isTextLarge;

  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {DRAWING_COLORS.map(color => (
          <Touchable
            key={color}
            role="radio"
            aria-label={t(`appearance.drawingColorName.${color}`)}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={[styles.target, isSingleRow && styles.singleRowTarget]}
          >
            <View style={[styles.ring, color === value && styles.selectedRing]}>
              <View style={[styles.swatch, { backgroundColor: drawingPalette[color] }]}>
                {color === value && (
                  <Icon icon={Check} color="onGradientInverse" size={18} strokeWidth={2.4} />
                )}
              </View>
            </View>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const useStyles = createStyleHook(({ colors, radius, sizes, spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs },
  target: {
    width: '20%',
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  singleRowTarget: { width: '11.1%' },
  ring: { padding: 2, borderWidth: 2, borderColor: colors.surface, borderRadius: radius.full },
  selectedRing: { borderColor: colors.accent },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.gradientOverlay,
    borderRadius: radius.full,
  },
}));
