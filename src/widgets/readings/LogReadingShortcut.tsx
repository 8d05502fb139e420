import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRootNavigation } from '../../shared/navigation/routes';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { Touchable } from '../../shared/ui/buttons/Touchable';
import { GradientShape } from '../../shared/ui/graphics/GradientShape';
import { Icon } from '../../shared/ui/icons/Icon';
import { useIsTextLarge } from '../../shared/ui/layout/useIsTextLarge';
import { Text } from '../../shared/ui/text/Text';
import { getKindAppearance } from './kindAppearance';

const CIRCLE_SIZE = 40;

export function LogReadingShortcut(): ReactNode {
  const { t } = useTranslation('readings');
  const navigation = useRootNavigation();
  const isTextLarge = useIsTextLarge();
  const styles = useStyles();

  return (
    <Touchable onPress={() => navigation.navigate('ReadingEditor')} style={styles.card}>
      {!isTextLarge && (
        <GradientShape shape="circle" size={CIRCLE_SIZE} {...getKindAppearance({ type: 'bp' })} />
      )}
      <Text variant="bodyStrong" style={styles.label}>
        {t('logReading')}
      </Text>
      <View style={styles.plus}>
        <Icon icon={Plus} color="accent" strokeWidth={2} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, radius, spacing }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingStart: spacing.lg,
    paddingEnd: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  label: { flex: 1 },
  plus: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.accentSubtle,
  },
}));
