import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyleHook } from '../../shared/theme/createStyleHook';
import { LogoMark } from '../../shared/ui/icons/LogoMark';
import { GradientScreen } from '../../shared/ui/layout/GradientScreen';
import { useIsTextLarge } from '../../shared/ui/layout/useIsTextLarge';
import { Text } from '../../shared/ui/text/Text';
import { ProgressCard } from '../../widgets/export/ProgressCard';

interface MigrationScreenProps {
  /** From 0 to 1. */
  progress: number;
}

export function MigrationScreen({ progress }: MigrationScreenProps): ReactNode {
  const { t } = useTranslation('backup');
  const isTextLarge = useIsTextLarge();
  const styles = useStyles();

  return (
    <GradientScreen>
      <View style={styles.content}>
        <View style={styles.header}>
          {!isTextLarge && <LogoMark />}
          <Text role="heading" variant="title" color="onGradient" isCentered>
            {t('migration.title')}
          </Text>
          <Text color="onGradient" isCentered>
            {t('migration.message')}
          </Text>
        </View>
        <ProgressCard label={t('migration.progress')} progress={progress} />
      </View>
    </GradientScreen>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xxl },
  header: { alignItems: 'center', gap: spacing.md },
}));
