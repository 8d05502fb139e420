import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../theme/createStyleHook';
import { type PressHandler, Touchable } from '../buttons/Touchable';
import { Icon } from '../icons/Icon';
import { useIsTextLarge } from '../layout/useIsTextLarge';
import { Text } from '../text/Text';

interface LinkRowProps {
  /** A `GradientShape`. At large text it gives its room to the words, as does the chevron. */
  leading: ReactNode;
  title: string;
  description: string;
  /** Defaults to the row's texts. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  /** Disables the row and grays it out. `description` should give the reason. */
  isUnavailable?: boolean;
  onPress: PressHandler;
}

/** A row of a `GroupCard` that opens a screen or starts a task. */
export function LinkRow({
  leading,
  title,
  description,
  accessibilityLabel,
  isDisabled = false,
  isUnavailable = false,
  onPress,
}: LinkRowProps): ReactNode {
  const isTextLarge = useIsTextLarge();
  const styles = useStyles();

  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled || isUnavailable}
      onPress={onPress}
      style={styles.row}
    >
      {!isTextLarge && leading}
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={isUnavailable ? 'textSecondary' : 'textPrimary'}>
          {title}
        </Text>
        <Text variant="detail" color="textSecondary">
          {description}
        </Text>
      </View>
      {!isUnavailable && !isTextLarge && <Icon icon={ChevronRight} color="iconMuted" size={20} />}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
}));
