import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../theme/createStyleHook';
import { GradientFill } from '../graphics/GradientFill';
import { Icon } from '../icons/Icon';
import { type PressHandler, Touchable } from './Touchable';

interface FloatingAddButtonProps {
  accessibilityLabel: string;
  onPress: PressHandler;
}

/** The last child of a `TabScreen`. Its list needs `useContentPadding({ hasAddButton: true })`. */
export function FloatingAddButton({
  accessibilityLabel,
  onPress,
}: FloatingAddButtonProps): ReactNode {
  const styles = useStyles();

  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.button}>
      <View style={styles.circle}>
        <GradientFill gradient="button" />
        <Icon icon={Plus} color="onGradient" size={26} strokeWidth={2} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, radius, sizes, spacing }) => ({
  button: {
    position: 'absolute',
    bottom: spacing.lg,
    end: spacing.lg,
    borderRadius: radius.full,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
  circle: {
    width: sizes.addButton,
    height: sizes.addButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    overflow: 'hidden',
  },
}));
