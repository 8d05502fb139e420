import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../theme/createStyleHook';
import { Icon } from '../icons/Icon';

interface SelectionMarkProps {
  isSelected: boolean;
  /** A square, for a choice of several. Defaults to a circle. */
  isCheckbox?: boolean;
}

/** Only the drawing: its row has the role and the state. */
export function SelectionMark({ isSelected, isCheckbox = false }: SelectionMarkProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={[styles.mark, isCheckbox && styles.square, isSelected && styles.selected]}>
      {isSelected && <Icon icon={Check} color="onAccent" size={14} strokeWidth={3} />}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radius }) => ({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.iconMuted,
    borderRadius: radius.full,
  },
  square: { borderRadius: 7 },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
