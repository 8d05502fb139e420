import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { useFormatter } from '../../i18n/FormatterContext';
import { createStyleHook } from '../../theme/createStyleHook';
import { IconButton } from '../buttons/IconButton';
import { Text } from '../text/Text';

interface StepperProps {
  /** Shown at the start, and names both buttons. */
  label: string;
  value: number;
  /** Inclusive. */
  minimum: number;
  /** Inclusive. */
  maximum: number;
  onChange: (value: number) => unknown;
}

/** A labelled row that changes a small whole number by one. */
export function Stepper({ label, value, minimum, maximum, onChange }: StepperProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const styles = useStyles();

  function changeValue(nextValue: number): unknown {
    AccessibilityInfo.announceForAccessibility(formatNumber(nextValue));
    return onChange(nextValue);
  }

  return (
    <View style={styles.row}>
      <Text>{label}</Text>
      <View style={styles.controls}>
        <IconButton
          icon={Minus}
          variant="tinted"
          accessibilityLabel={t('decrease', { label })}
          isDisabled={value <= minimum}
          onPress={() => changeValue(value - 1)}
        />
        <Text variant="heading" isCentered style={styles.value}>
          {formatNumber(value)}
        </Text>
        <IconButton
          icon={Plus}
          variant="tinted"
          accessibilityLabel={t('increase', { label })}
          isDisabled={value >= maximum}
          onPress={() => changeValue(value + 1)}
        />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingStart: spacing.xs,
    paddingVertical: spacing.xs,
  },
  controls: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: sizes.touchTarget, paddingHorizontal: spacing.sm },
}));
