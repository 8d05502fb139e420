import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatLabel } from '../../../features/readings/kinds/label';
import type { ReadingKind } from '../../../features/readings/kinds/readingKind';
import { useLocalization } from '../../../shared/i18n/localization';
import { createStyleHook } from '../../../shared/theme/createStyleHook';
import { Touchable } from '../../../shared/ui/buttons/Touchable';
import { GradientShape } from '../../../shared/ui/graphics/GradientShape';
import { Icon } from '../../../shared/ui/icons/Icon';
import { useIsTextLarge } from '../../../shared/ui/layout/useIsTextLarge';
import { Text } from '../../../shared/ui/text/Text';
import { getKindAppearance } from '../../../widgets/readings/kindAppearance';

interface KindRowProps {
  kind: ReadingKind;
  description: string;
  onPress: () => void;
}

/** A row of a `GroupCard` that opens one of the kind's settings. */
export function KindRow({ kind, description, onPress }: KindRowProps): ReactNode {
  const localization = useLocalization();
  const isTextLarge = useIsTextLarge();
  const styles = useStyles();
  const name = formatLabel(kind.name, localization);

  return (
    <Touchable
      aria-label={localization.t('common:labelWithValue', { label: name, value: description })}
      onPress={onPress}
      style={styles.row}
    >
      {!isTextLarge && <GradientShape shape="circle" {...getKindAppearance(kind)} />}
      <View style={styles.texts}>
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="detail" color="textSecondary">
          {description}
        </Text>
      </View>
      <Icon icon={ChevronRight} color="iconMuted" size={20} />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
}));
