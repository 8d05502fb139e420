import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { completeErase } from '../../commands/erase/eraseAllData';
import { useCommand } from '../../commands/useCommand';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { useTheme } from '../../shared/theme/ThemeProvider';
import { ErrorState } from '../../shared/ui/feedback/ErrorState';
import { GradientScreen } from '../../shared/ui/layout/GradientScreen';
import { Screen } from '../../shared/ui/layout/Screen';
import { Text } from '../../shared/ui/text/Text';

interface EraseProgressScreenProps {
  hasFailed: boolean;
}

export function EraseProgressScreen({ hasFailed }: EraseProgressScreenProps): ReactNode {
  const { t } = useTranslation('lock');
  const { colors } = useTheme();
  const retryErase = useCommand(completeErase);
  const styles = useStyles();

  if (hasFailed) {
    return (
      <Screen>
        <ErrorState
          title={t('erase.unfinished.title')}
          message={t('erase.unfinished.message')}
          onRetry={retryErase}
        />
      </Screen>
    );
  }
  return (
    <GradientScreen>
      <View style={styles.progress}>
        <ActivityIndicator aria-hidden size="large" color={colors.onGradient} />
        <Text role="heading" variant="heading" color="onGradient" isCentered>
          {t('erase.running')}
        </Text>
      </View>
    </GradientScreen>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  progress: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
}));
