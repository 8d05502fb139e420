import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../theme/createStyleHook';
import { TextButton } from '../buttons/TextButton';
import type { Action } from '../buttons/Touchable';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../icons/Icon';
import { Text } from '../text/Text';

export interface GroupHeaderProps {
  title: string;
  subtitle?: string;
  /** A text button at the end, such as "Take all". */
  action?: Action;
  /** Not interactive: the headings of the rows' columns, for example. */
  trailing?: ReactNode;
  /** Makes the titles a button that collapses the group. */
  onCollapse?: () => void;
}

/** The tinted top of a group. As a list item, it is followed by `GroupRow`s. */
export function GroupHeader({
  title,
  subtitle,
  action,
  trailing,
  onCollapse,
}: GroupHeaderProps): ReactNode {
  const styles = useStyles();

  const titles = (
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
  );

  return (
    <View style={styles.header}>
      {onCollapse ? (
        <Touchable aria-expanded onPress={onCollapse} style={[styles.target, styles.toggle]}>
          {titles}
          <Icon icon={ChevronUp} color="iconMuted" size={20} />
        </Touchable>
      ) : (
        titles
      )}
      {trailing}
      {action && (
        <View style={styles.target}>
          <TextButton {...action} />
        </View>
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
  toggle: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.touchTarget,
  },
  // With this margin the header keeps the height of `titles` when `action` appears or disappears.
  target: { maxWidth: '100%', marginVertical: -3 },
}));
