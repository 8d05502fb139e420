import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useContext } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../theme/createStyleHook';
import type { Action } from '../buttons/Touchable';
import { Touchable } from '../buttons/Touchable';
import { SurfaceContext } from '../cards/Card';
import { Icon, type IconComponent } from '../icons/Icon';
import { Text } from '../text/Text';

interface ChipProps extends Action {
  /** Defaults to `button`. Use `checkbox` where several chips can be selected. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: IconComponent;
  /** Adds a chevron, for a chip that opens a `ChoiceSheet`. */
  isDropdown?: boolean;
  /** Takes its width from a `ChipGrid` cell. */
  isInGrid?: boolean;
}

export function Chip({
  label,
  onPress,
  accessibilityLabel = label,
  role = 'button',
  isSelected = false,
  icon,
  isDropdown = false,
  isInGrid = false,
}: ChipProps): ReactNode {
  const isOnSurface = useContext(SurfaceContext);
  const styles = useStyles();
  const color = isSelected ? 'onAccent' : 'textPrimary';

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={[styles.target, isInGrid && styles.gridTarget]}
    >
      <View
        style={[
          styles.capsule,
          isInGrid && styles.gridCapsule,
          isOnSurface && styles.onSurface,
          isSelected && styles.selected,
        ]}
      >
        {icon && <Icon icon={icon} color={color} size={18} />}
        <Text variant="label" color={color}>
          {label}
        </Text>
        {isDropdown && <Icon icon={ChevronDown} color={color} size={16} strokeWidth={2} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, radius, sizes, spacing }) => ({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 44,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  // The gap is part of the target, so that seven weekdays fit across 360 points.
  gridTarget: { minWidth: 43, padding: 2 },
  gridCapsule: { paddingHorizontal: spacing.xs },
  onSurface: { backgroundColor: colors.surfaceMuted },
  selected: { backgroundColor: colors.accent },
}));
