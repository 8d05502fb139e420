import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../theme/createStyleHook';
import { DividedList } from './DividedList';
import { GroupHeader, type GroupHeaderProps } from './GroupHeader';

interface GroupCardProps extends GroupHeaderProps {
  hasDividers?: boolean;
  /** `ItemRow`s, or other rows that bring their own horizontal padding. */
  children: ReactNode;
}

export function GroupCard({
  hasDividers = false,
  children,
  ...headerProps
}: GroupCardProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.group}>
      <GroupHeader {...headerProps} />
      <View style={styles.card}>
        {hasDividers ? <DividedList isInset>{children}</DividedList> : children}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radius, spacing }) => ({
  group: { borderRadius: radius.card, backgroundColor: colors.groupHeader },
  card: {
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
}));
