import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocalization } from '../../shared/i18n/localization';
import { useRootNavigation } from '../../shared/navigation/routes';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { Touchable } from '../../shared/ui/buttons/Touchable';
import { Icon, type IconComponent } from '../../shared/ui/icons/Icon';
import { useIsTextLarge } from '../../shared/ui/layout/useIsTextLarge';
import { Text } from '../../shared/ui/text/Text';

interface ShortcutsProps {
  canLogDose: boolean;
}

export function Shortcuts({ canLogDose }: ShortcutsProps): ReactNode {
  const { t } = useLocalization();
  const navigation = useRootNavigation();
  const isTextLarge = useIsTextLarge();
  const styles = useStyles();

  function renderShortcut(icon: IconComponent, label: string, onPress: () => void): ReactNode {
    return (
      <Touchable onPress={onPress} style={[styles.shortcut, !isTextLarge && styles.column]}>
        {!isTextLarge && <Icon icon={icon} color="accent" size={20} strokeWidth={2} />}
        <Text variant="labelStrong" isCentered={isTextLarge}>
          {label}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={[styles.shortcuts, !isTextLarge && styles.row]}>
      {renderShortcut(HeartPulse, t('readings:logReading'), () =>
        navigation.navigate('ReadingEditor'),
      )}
      {canLogDose && renderShortcut(Plus, t('today:logDose'), () => navigation.navigate('LogDose'))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radius, sizes, spacing }) => ({
  shortcuts: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  shortcut: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
}));
