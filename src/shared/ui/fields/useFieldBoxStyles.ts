import { createStyleHook } from '../../theme/createStyleHook';

const BORDER_WIDTH = 2;

/** The capsule that text and select fields share. */
export const useFieldBoxStyles = createStyleHook(({ colors, radius, sizes, spacing }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: colors.track,
  },
  onSurface: { backgroundColor: colors.surfaceMuted },
  // An outline takes no layout space, so the text does not move when it appears.
  focused: {
    outlineStyle: 'solid',
    outlineWidth: BORDER_WIDTH,
    outlineOffset: -BORDER_WIDTH,
    outlineColor: colors.focusRing,
  },
  invalid: {
    outlineStyle: 'solid',
    outlineWidth: BORDER_WIDTH,
    outlineOffset: -BORDER_WIDTH,
    outlineColor: colors.danger,
  },
}));
