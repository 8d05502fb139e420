import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyleHook } from '../../shared/theme/createStyleHook';
import { type PressHandler, Touchable } from '../../shared/ui/buttons/Touchable';
import { Icon } from '../../shared/ui/icons/Icon';
import { useIsTextLarge } from '../../shared/ui/layout/useIsTextLarge';
import { Text } from '../../shared/ui/text/Text';

const CIRCLE_SIZE = 44;

interface DoseButtonsProps {
  /** Names the dose for screen readers. */
  labelValues: { name: string; time: string };
  onSkip: PressHandler;
  onTake: PressHandler;
}

/** Taken is an outline with a faint check, so that it cannot be read as the status "taken". */
export function DoseButtons({ labelValues, onSkip, onTake }: DoseButtonsProps): ReactNode {
  const { t } = useTranslation('today');
  const isTextLarge = useIsTextLarge();
  const styles = useStyles();

  const buttonStyle = [styles.button, isTextLarge && styles.stackedButton];
  const labelVariant = isTextLarge ? 'labelStrong' : 'buttonCaption';

  return (
    <View style={[styles.buttons, !isTextLarge && styles.inlineButtons]}>
      <Touchable aria-label={t('skipLabel', labelValues)} onPress={onSkip} style={buttonStyle}>
        <View style={[styles.circle, styles.skipCircle]}>
          <Icon icon={X} color="textSecondary" size={20} strokeWidth={2} />
        </View>
        <Text variant={labelVariant} color="textSecondary">
          {t('skip')}
        </Text>
      </Touchable>
      <Touchable aria-label={t('takeLabel', labelValues)} onPress={onTake} style={buttonStyle}>
        <View style={[styles.circle, styles.takeCircle]}>
          <View style={styles.faintCheck}>
            <Icon icon={Check} color="accent" strokeWidth={2.2} />
          </View>
        </View>
        <Text variant={labelVariant} color="accent">
          {t('take')}
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radius, sizes, spacing }) => ({
  buttons: { columnGap: spacing.xs, rowGap: spacing.sm, paddingVertical: spacing.sm },
  inlineButtons: { flexDirection: 'row', marginStart: 'auto' },
  button: { alignItems: 'center', gap: 2, minWidth: sizes.touchTarget, paddingHorizontal: 2 },
  stackedButton: { flexDirection: 'row', gap: spacing.md, minHeight: sizes.touchTarget },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  skipCircle: { backgroundColor: colors.surfaceMuted },
  takeCircle: { borderWidth: 2, borderColor: colors.accent },
  faintCheck: { opacity: 0.35 },
}));
