import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { version } from '../../../../package.json';
import { createStyleHook } from '../../../shared/theme/createStyleHook';
import { GradientFill } from '../../../shared/ui/graphics/GradientFill';
import { LogoMark } from '../../../shared/ui/icons/LogoMark';
import { Text } from '../../../shared/ui/text/Text';

export function AboutHeader(): ReactNode {
  const { t } = useTranslation('settings');
  const styles = useStyles();

  return (
    <View style={styles.header}>
      <View style={styles.appIcon}>
        <GradientFill gradient="header" />
        <LogoMark size={52} />
      </View>
      <Text variant="headline" isCentered>
        {t('appName')}
      </Text>
      <Text variant="detail" color="textSecondary" isCentered>
        {t('about.version', { version })}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({ radius, spacing }) => ({
  header: { alignItems: 'center', paddingVertical: spacing.sm },
  appIcon: {
    marginBottom: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
}));
