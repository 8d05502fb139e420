import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { createStyleHook } from '../../theme/createStyleHook';
import { type PressOptions, usePressableProps } from './usePressableProps';

export type PressHandler = PressOptions['onPress'];

/** Describes a button that another component renders. */
export interface Action {
  label: string;
  onPress: PressHandler;
  /** Replaces `label` for screen readers, for example to name the medicine. */
  accessibilityLabel?: string;
}

interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style'>, PressOptions {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button, unless `role` says otherwise, that dims while pressed. */
export function Touchable({
  actionKey,
  disabled,
  onPress,
  onPressIn,
  style,
  ...otherProps
}: TouchableProps): ReactNode {
  const pressableProps = usePressableProps({ actionKey, disabled, onPress, onPressIn });
  const styles = useStyles();

  return (
    <Pressable
      role="button"
      {...otherProps}
      {...pressableProps}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const useStyles = createStyleHook(() => ({
  pressed: { opacity: 0.65 },
}));
