import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../theme/createStyleHook';
import { IconButton } from '../buttons/IconButton';
import { type Action, type PressHandler } from '../buttons/Touchable';
import { FieldError } from '../fields/FieldError';
import { ListRow } from './ListRow';
import type { RowContentProps } from './RowContent';

interface FormRowProps extends Pick<RowContentProps, 'icon' | 'title' | 'value' | 'description'> {
  onPress: PressHandler;
  /** Replaces the chevron with a button that removes the row's value. */
  removeAction?: Action;
  error?: string;
}

/** A `ListRow` that stands for a field of a form. */
export function FormRow({ removeAction, error, ...rowProps }: FormRowProps): ReactNode {
  const styles = useStyles();

  return (
    <View>
      <View style={styles.line}>
        <View style={styles.row}>
          <ListRow {...rowProps} hasChevron={!removeAction} />
        </View>
        {removeAction && (
          <IconButton
            icon={X}
            color="textSecondary"
            accessibilityLabel={removeAction.label}
            onPress={removeAction.onPress}
            style={styles.removeButton}
          />
        )}
      </View>
      {error ? (
        <View style={styles.error}>
          <FieldError message={error} />
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  line: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1 },
  removeButton: { marginEnd: -10 },
  error: { paddingBottom: spacing.md },
}));
