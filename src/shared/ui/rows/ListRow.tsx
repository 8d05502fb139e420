import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type PressHandler, Touchable } from '../buttons/Touchable';
import { Icon } from '../icons/Icon';
import { RowContent, type RowContentProps } from './RowContent';

interface ListRowProps extends Omit<RowContentProps, 'indicator'> {
  /** Without it, the row only shows information. */
  onPress?: PressHandler;
  /** Defaults to true for a pressable row that is not `isDanger`. */
  hasChevron?: boolean;
  /** Defaults to the row's texts. */
  accessibilityLabel?: string;
}

/** A settings-style row for a `Card` or a sheet. */
export function ListRow({
  onPress,
  isDanger,
  hasChevron = !isDanger,
  accessibilityLabel,
  ...contentProps
}: ListRowProps): ReactNode {
  if (!onPress) {
    return (
      <View accessible role="group" aria-label={accessibilityLabel}>
        <RowContent {...contentProps} isDanger={isDanger} />
      </View>
    );
  }

  return (
    <Touchable aria-label={accessibilityLabel} disabled={contentProps.isDisabled} onPress={onPress}>
      <RowContent
        {...contentProps}
        isDanger={isDanger}
        indicator={hasChevron && <Icon icon={ChevronRight} color="iconMuted" size={20} />}
      />
    </Touchable>
  );
}
