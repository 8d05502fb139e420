import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../theme/createStyleHook';
import { FieldError } from '../fields/FieldError';

interface RowErrorProps {
  message: string | undefined;
}

/** A `FieldError` that keeps its distance from the divider under its row. */
export function RowError({ message }: RowErrorProps): ReactNode {
  const styles = useStyles();

  return message ? (
    <View style={styles.error}>
      <FieldError message={message} />
    </View>
  ) : null;
}

const useStyles = createStyleHook(({ spacing }) => ({
  error: { paddingBottom: spacing.md },
}));
