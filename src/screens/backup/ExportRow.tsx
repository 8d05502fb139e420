import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyleHook } from '../../shared/theme/createStyleHook';
import { Touchable } from '../../shared/ui/buttons/Touchable';
import { Icon } from '../../shared/ui/icons/Icon';
import { useIsTextLarge } from '../../shared/ui/layout/useIsTextLarge';
import { Text } from '../../shared/ui/text/Text';
import { type FileKind, FileShape } from '../../widgets/export/FileShape';

interface ExportRowProps {
  kind: Exclude<FileKind, 'backup' | 'import'>;
  /** Disables the row, and gives the reason in place of the summary. */
  isEmpty?: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function ExportRow({
  kind,
  isEmpty = false,
  isDisabled,
  onPress,
}: ExportRowProps): ReactNode {
  const { t } = useTranslation('backup');
  const isTextLarge = useIsTextLarge();
  const styles = useStyles();

  return (
    <Touchable disabled={isDisabled || isEmpty} onPress={onPress} style={styles.row}>
      {!isTextLarge && <FileShape kind={kind} />}
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={isEmpty ? 'textSecondary' : 'textPrimary'}>
          {t(`export.${kind}.title`)}
        </Text>
        <Text variant="detail" color="textSecondary">
          {isEmpty ? t('export.empty') : t(`export.${kind}.summary`)}
        </Text>
      </View>
      {!isEmpty && !isTextLarge && <Icon icon={ChevronRight} color="iconMuted" size={20} />}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
}));
