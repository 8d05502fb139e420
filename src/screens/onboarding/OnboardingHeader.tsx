import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyleHook } from '../../shared/theme/createStyleHook';
import { LogoMark } from '../../shared/ui/icons/LogoMark';
import { useIsTextLarge } from '../../shared/ui/layout/useIsTextLarge';
import { Text } from '../../shared/ui/text/Text';

export function OnboardingHeader(): ReactNode {
  const { t } = useTranslation(['profile', 'settings']);
  const isTextLarge = useIsTextLarge();
  const styles = useStyles();

  return (
    <View style={[styles.header, !isTextLarge && styles.padded]}>
      {!isTextLarge && <LogoMark />}
      <Text role="heading" variant="display" color="onGradient" isCentered>
        {t('settings:appName')}
      </Text>
      <Text color="onGradient" isCentered>
        {t('onboarding.tagline')}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  header: { alignItems: 'center', gap: spacing.sm },
  padded: { paddingHorizontal: spacing.xxxl, paddingVertical: spacing.xxl },
}));
