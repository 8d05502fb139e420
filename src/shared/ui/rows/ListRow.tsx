import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type PressHandler, Touchable } from '../buttons/Touchable';
import { Icon } from '../icons/Icon';
import { RowContent, type RowContentProps } from './RowContent';

interface ListRowProps extends Omit<RowContentProps, 'indicator' | 'isDisabled'> {
  /** Without it, the row only shows information. */
  onPress?: PressHandler;
  /** Defaults to true for a pressable row that is not `isDanger`. */
  hasChevron?: boolean;
}

/** A settings-style row for a `Card` or a sheet. */
export function ListRow({
  onPress,
  isDanger,
  hasChevron = !isDanger,
  ...contentProps
}: ListRowProps): ReactNode {
  if (!onPress) {
    return (
      <View accessible role="group">
        <RowContent {...contentProps} isDanger={isDanger} />
      </View>
    );
  }

  return (
    <Touchable onPress={onPress}>
      <RowContent
        {...contentProps}
        isDanger={isDanger}
        indicator={hasChevron && <Icon icon={ChevronRight} color="iconMuted" size={20} />}
      />
    </Touchable>
  );
}
