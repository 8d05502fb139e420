import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  describeThresholds,
  explainFlag,
  formatFlagQuestion,
} from '../../features/readings/describeThresholds';
import { useReadingKinds } from '../../features/readings/kinds/kindRepository';
import { getKind } from '../../features/readings/kinds/readingKind';
import type { ListedReading } from '../../features/readings/reading';
import { useLocalization } from '../../shared/i18n/localization';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { Button } from '../../shared/ui/buttons/Button';
import { BottomSheet } from '../../shared/ui/sheets/BottomSheet';
import { Text } from '../../shared/ui/text/Text';
import { FlagChip } from './FlagChip';
import { NoAdviceNote } from './NoAdviceNote';

interface ThresholdsSheetProps {
  /** `null` closes the sheet. */
  reading: ListedReading | null;
  onClose: () => void;
}

export function ThresholdsSheet({ reading, onClose }: ThresholdsSheetProps): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const kinds = useReadingKinds();
  const styles = useStyles();

  if (reading === null) {
    return null;
  }

  const kind = getKind(kinds, reading.kindId);
  const rows = (['high', 'low'] as const)
    .map(flag => ({ flag, lines: describeThresholds(kind, reading, flag, localization) }))
    .filter(({ lines }) => lines.length > 0);

  return (
    <BottomSheet
      isOpen
      onClose={onClose}
      title={formatFlagQuestion(kind, reading, localization)}
      message={explainFlag(kind, reading, localization)}
      footer={<Button label={t('common:done')} onPress={onClose} />}
    >
      {rows.map(({ flag, lines }) => (
        <View key={flag} accessible role="group" style={styles.row}>
          <FlagChip flag={flag} />
          <Text>{lines.join('\n')}</Text>
        </View>
      ))}
      <NoAdviceNote />
    </BottomSheet>
  );
}

const useStyles = createStyleHook(({ colors, radius, spacing }) => ({
  row: {
    alignItems: 'flex-start',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: colors.tile,
  },
}));
