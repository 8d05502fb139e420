import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ReadingKind } from '../../features/readings/kinds/readingKind';
import { useRootNavigation } from '../../shared/navigation/routes';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { Button } from '../../shared/ui/buttons/Button';
import { GradientShape } from '../../shared/ui/graphics/GradientShape';
import { useIsTextLarge } from '../../shared/ui/layout/useIsTextLarge';
import { Text } from '../../shared/ui/text/Text';
import { getKindAppearance } from '../readings/kindAppearance';

interface NotEnoughDataProps {
  kind: ReadingKind;
}

/** The empty state of a chart, for the inside of a `Card`. */
export function NotEnoughData({ kind }: NotEnoughDataProps): ReactNode {
  const { t } = useTranslation(['insights', 'readings']);
  const navigation = useRootNavigation();
  const isTextLarge = useIsTextLarge();
  const styles = useStyles();

  return (
    <>
      <View style={styles.message}>
        {!isTextLarge && <GradientShape shape="circle" {...getKindAppearance(kind)} />}
        <Text>{t('trend.notEnoughData')}</Text>
      </View>
      <Button
        variant="tinted"
        isCompact
        icon={Plus}
        label={t('readings:logReading')}
        onPress={() => navigation.navigate('ReadingEditor', { kindId: kind.id })}
      />
    </>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
}));
