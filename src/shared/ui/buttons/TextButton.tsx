import type { ReactNode } from 'react';

import { createStyleHook } from '../../theme/createStyleHook';
import { Text } from '../text/Text';
import type { Action } from './Action';
import { Touchable } from './Touchable';

/** A button that is only its label, without padding, so that it lines up with the text around it. */
export function TextButton({ label, accessibilityLabel, onPress }: Action): ReactNode {
  const styles = useStyles();

  return (
    <Touchable
      actionKey={label}
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={styles.target}
    >
      <Text variant="labelStrong" color="accent">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ sizes }) => ({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
}));
