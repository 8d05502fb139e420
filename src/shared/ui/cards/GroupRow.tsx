import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../theme/createStyleHook';
import { Divider } from './Divider';

/** In points. FlashList ignores a size difference of one pixel, which leaves a gap between cells. */
const MAX_CELL_GAP = 1;

interface GroupRowProps {
  isFirst: boolean;
  /** The last row also leaves the gap before the next group. */
  isLast: boolean;
  /** Draws a line above every row but the first. */
  hasDivider?: boolean;
  children: ReactNode;
}

/** One slice of a `GroupCard`, for lists in which the header and each row are separate items. */
export function GroupRow({
  isFirst,
  isLast,
  hasDivider = false,
  children,
}: GroupRowProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={isLast && styles.groupEnd}>
      {isFirst && <View style={styles.headerExtension} />}
      {!isLast && <View style={styles.surfaceExtension} />}
      <View style={[styles.surface, isFirst && styles.first, isLast && styles.last]}>
        {hasDivider && !isFirst && <Divider isInset />}
        {children}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radius, spacing }) => ({
  groupEnd: { paddingBottom: spacing.md },
  headerExtension: {
    position: 'absolute',
    top: -MAX_CELL_GAP,
    start: 0,
    end: 0,
    height: radius.card,
    backgroundColor: colors.groupHeader,
  },
  surfaceExtension: {
    position: 'absolute',
    bottom: -MAX_CELL_GAP,
    start: 0,
    end: 0,
    height: MAX_CELL_GAP,
    backgroundColor: colors.surface,
  },
  surface: { backgroundColor: colors.surface, overflow: 'hidden' },
  first: {
    paddingTop: spacing.xs,
    borderTopStartRadius: radius.card,
    borderTopEndRadius: radius.card,
  },
  last: {
    paddingBottom: spacing.xs,
    borderBottomStartRadius: radius.card,
    borderBottomEndRadius: radius.card,
  },
}));
