import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ReadingFlag } from '../../features/readings/readingFlag';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { StatusChip } from '../../shared/ui/feedback/StatusChip';
import { Icon } from '../../shared/ui/icons/Icon';
import { Text } from '../../shared/ui/text/Text';

const FLAG_APPEARANCES = {
  low: { tone: 'warning', icon: ArrowDown },
  high: { tone: 'danger', icon: ArrowUp },
} as const;

interface FlagChipProps {
  flag: ReadingFlag;
  /** Defaults to the flag's name. */
  label?: string;
}

/** "Normal" is plain text, so that "Low" and "High" stand out. */
export function FlagChip({ flag, label }: FlagChipProps): ReactNode {
  const { t } = useTranslation('readings');
  const text = label ?? t(`flag.${flag}`);
  return flag === 'normal' ? (
    <Text variant="detail" color="textSecondary">
      {text}
    </Text>
  ) : (
    <StatusChip {...FLAG_APPEARANCES[flag]} label={text} />
  );
}

/** `FlagChip` without its background, for a line of small text. Renders nothing for "Normal". */
export function FlagText({ flag, label }: Required<FlagChipProps>): ReactNode {
  const styles = useStyles();
  if (flag === 'normal') {
    return null;
  }
  const { icon, tone } = FLAG_APPEARANCES[flag];
  return (
    <View style={styles.flagText}>
      <Icon icon={icon} color={tone} size={14} strokeWidth={2.4} />
      <Text variant="captionStrong" color={tone}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(() => ({
  flagText: { flexDirection: 'row', alignItems: 'center', gap: 2, maxWidth: '100%' },
}));
