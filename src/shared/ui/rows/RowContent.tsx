import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../theme/createStyleHook';
import { DISABLED_OPACITY } from '../../theme/tokens';
import { Icon, type IconComponent } from '../icons/Icon';
import { useIsTextLarge } from '../layout/useIsTextLarge';
import { Text } from '../text/Text';

export interface RowContentProps {
  title: string;
  icon?: IconComponent;
  /** A decorative image in place of `icon`. */
  image?: ReactNode;
  /** Secondary text under the title. */
  description?: string;
  /** Secondary text at the end. It moves under the title when both do not fit. */
  value?: string;
  isDanger?: boolean;
  /** Grays the row out and keeps `description` readable, so that it can give the reason. */
  isDisabled?: boolean;
  /** Not interactive: a `StatusChip`, for example. It wraps like `value`. */
  trailing?: ReactNode;
  /** The chevron, switch or radio mark at the very end. */
  indicator?: ReactNode;
}

/** The layout that `ListRow`, `SwitchRow` and `RadioList` share. */
export function RowContent({
  title,
  icon,
  image,
  description,
  value,
  isDanger = false,
  isDisabled = false,
  trailing,
  indicator,
}: RowContentProps): ReactNode {
  const isTextLarge = useIsTextLarge();
  const styles = useStyles();
  const iconColor = isDanger ? 'danger' : 'accent';
  const titleColor = isDanger ? 'danger' : 'textPrimary';

  return (
    <View style={styles.row}>
      {icon && !isTextLarge && <Icon icon={icon} color={isDisabled ? 'iconMuted' : iconColor} />}
      {!isTextLarge && image}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text color={isDisabled ? 'textSecondary' : titleColor}>{title}</Text>
          {value ? (
            <Text variant="detail" color="textSecondary">
              {value}
            </Text>
          ) : null}
          {trailing}
        </View>
        {description ? (
          <Text variant="detail" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </View>
      {indicator ? (
        <View style={[styles.indicator, isDisabled && styles.disabled]}>{indicator}</View>
      ) : null}
    </View>
  );
}

const useStyles = createStyleHook(({ sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.largeControl,
    paddingHorizontal: spacing.xs,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: 2 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  indicator: { marginStart: -spacing.xs },
  disabled: { opacity: DISABLED_OPACITY },
}));
