import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReadingFlag } from '../../features/readings/readingFlag';
import { StatusChip } from '../../shared/ui/feedback/StatusChip';
import { Text } from '../../shared/ui/text/Text';

export const FLAG_APPEARANCES = {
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
