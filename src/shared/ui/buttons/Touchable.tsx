import { type ReactNode, useRef } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { createStyleHook } from '../../theme/createStyleHook';
import { useHiddenPressableProps } from './useHiddenPressableProps';

/** If it returns a promise, its control ignores further presses until that promise settles. */
export type PressHandler = () => unknown;

interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style'> {
  onPress: PressHandler;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button, unless `role` says otherwise, that dims while pressed. */
export function Touchable({ onPress, style, ...pressableProps }: TouchableProps): ReactNode {
  const hiddenProps = useHiddenPressableProps();
  const styles = useStyles();
  const isPendingRef = useRef(false);

  function handlePress(): void {
    if (isPendingRef.current) {
      return;
    }
    const result = onPress();
    if (result instanceof Promise) {
      isPendingRef.current = true;
      void result.finally(() => {
        isPendingRef.current = false;
      });
    }
  }

  return (
    <Pressable
      role="button"
      {...pressableProps}
      {...hiddenProps}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const useStyles = createStyleHook(() => ({
  pressed: { opacity: 0.65 },
}));
