import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';

import { createStyleHook } from '../../theme/createStyleHook';
import { useTheme } from '../../theme/ThemeProvider';
import { Touchable } from '../buttons/Touchable';
import { useIsTextLarge } from '../layout/useIsTextLarge';
import { RowContent, type RowContentProps } from './RowContent';

interface SwitchRowProps extends Pick<RowContentProps, 'title' | 'icon' | 'description'> {
  value: boolean;
  onChange: (value: boolean) => unknown;
}

/** The whole row is the switch, so its target is far larger than the track. */
export function SwitchRow({ value, onChange, ...contentProps }: SwitchRowProps): ReactNode {
  const isTextLarge = useIsTextLarge();
  const styles = useStyles();
  const { colors } = useTheme();

  // The row handles the press, since a Switch that takes touches would bypass the touch guard.
  const indicator = (
    <View aria-hidden style={styles.indicator}>
      <Switch
        value={value}
        focusable={false}
        trackColor={{ false: colors.switchTrack, true: colors.accent }}
        ios_backgroundColor={colors.switchTrack}
        thumbColor={colors.onGradient}
      />
    </View>
  );

  return (
    <Touchable
      role="switch"
      aria-label={contentProps.title}
      accessibilityHint={contentProps.description}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      {isTextLarge ? (
        <RowContent {...contentProps} trailing={indicator} />
      ) : (
        <RowContent {...contentProps} indicator={indicator} />
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  indicator: { alignItems: 'flex-start', marginVertical: spacing.xs, pointerEvents: 'none' },
}));
