import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../theme/createStyleHook';
import type { Action } from '../buttons/Action';
import { Touchable } from '../buttons/Touchable';
import { Text } from '../text/Text';

export interface GroupHeaderProps {
  title: string;
  subtitle?: string;
  /** A text button at the end, such as "Take all". */
  action?: Action;
}

/** The tinted top of a group. As a list item, it is followed by `GroupRow`s. */
export function GroupHeader({ title, subtitle, action }: GroupHeaderProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="detail" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {action && (
        <Touchable
          aria-label={action.accessibilityLabel}
          onPress={action.onPress}
          style={styles.action}
        >
          <Text variant="labelStrong" color="accent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radius, sizes, spacing }) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.xl,
    borderTopStartRadius: radius.card,
    borderTopEndRadius: radius.card,
    backgroundColor: colors.groupHeader,
  },
  titles: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
    paddingVertical: 10,
  },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
}));
