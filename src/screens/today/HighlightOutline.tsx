import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyleHook } from '../../shared/theme/createStyleHook';
import { Icon } from '../../shared/ui/icons/Icon';
import { Text } from '../../shared/ui/text/Text';
import type { RowPosition } from './todayItems';

const OUTLINE_WIDTH = 2;

/** Marks its parent as a dose of the tapped notification. Adjacent rows share one outline. */
export function HighlightOutline({ isFirst, isLast }: RowPosition): ReactNode {
  const { t } = useTranslation('today');
  const styles = useStyles();

  return (
    <>
      <View style={[styles.sides, isFirst && styles.top, isLast && styles.bottom]} />
      {isFirst && (
        <View style={styles.label}>
          <Icon icon={BellRing} color="accent" size={16} strokeWidth={2.2} />
          <Text variant="captionStrong" color="accent">
            {t('fromReminder')}
          </Text>
        </View>
      )}
    </>
  );
}

const useStyles = createStyleHook(({ colors, radius, spacing }) => ({
  // The negative `top` bridges the divider above the row.
  sides: {
    position: 'absolute',
    top: -1,
    bottom: 0,
    start: spacing.xs,
    end: spacing.xs,
    borderStartWidth: OUTLINE_WIDTH,
    borderEndWidth: OUTLINE_WIDTH,
    borderColor: colors.focusRing,
  },
  top: {
    top: 0,
    borderTopWidth: OUTLINE_WIDTH,
    borderTopStartRadius: radius.control,
    borderTopEndRadius: radius.control,
  },
  bottom: {
    borderBottomWidth: OUTLINE_WIDTH,
    borderBottomStartRadius: radius.control,
    borderBottomEndRadius: radius.control,
  },
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.md,
  },
}));
