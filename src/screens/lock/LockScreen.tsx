import { type ReactNode, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, useWindowDimensions, View } from 'react-native';

import { unlockWithPassword } from '../../commands/lock/unlockApp';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { spacing } from '../../shared/theme/tokens';
import { Button } from '../../shared/ui/buttons/Button';
import { LogoMark } from '../../shared/ui/icons/LogoMark';
import { GradientScreen } from '../../shared/ui/layout/GradientScreen';
import { useIsTextLarge } from '../../shared/ui/layout/useIsTextLarge';
import { useAndroidBackHandler } from '../../shared/ui/navigation/useAndroidBackHandler';
import { Text } from '../../shared/ui/text/Text';
import { BiometricUnlock } from '../../widgets/lock/BiometricUnlock';
import { CurrentPasswordField } from '../../widgets/lock/CurrentPasswordField';
import { EraseDataSheets } from '../../widgets/lock/EraseDataSheets';
import { PasswordSubmitButton } from '../../widgets/lock/PasswordSubmitButton';
import { usePasswordForm } from '../../widgets/lock/usePasswordForm';

// A fixed offset, unlike centering, keeps the field in position when a message appears under it.
const TOP_OFFSET_RATIO = 0.14;

export function LockScreen(): ReactNode {
  const { t } = useTranslation('lock');
  const { height } = useWindowDimensions();
  const isTextLarge = useIsTextLarge();
  const styles = useStyles();
  const [isEraseOpen, setIsEraseOpen] = useState(false);
  const form = usePasswordForm({ currentPassword: '' }, (context, { currentPassword }) =>
    unlockWithPassword(context, currentPassword),
  );

  // With `isTextLarge`, the countdown needs the space of the message.
  const isMessageHidden = isTextLarge && form.remainingBlockSeconds > 0;

  // Neither the back button nor the keyboard may reach the hidden screens.
  useAndroidBackHandler(BackHandler.exitApp);
  useLayoutEffect(() => Keyboard.dismiss(), []);

  return (
    <GradientScreen>
      <View
        style={[
          styles.content,
          { paddingTop: isTextLarge ? spacing.lg : height * TOP_OFFSET_RATIO },
        ]}
      >
        <View style={styles.header}>
          {!isTextLarge && <LogoMark />}
          <Text role="heading" variant="title" color="onGradient" isCentered style={styles.title}>
            {t('lockScreen.title')}
          </Text>
          {!isMessageHidden && (
            <Text color="onGradient" isCentered>
              {t('lockScreen.message')}
            </Text>
          )}
        </View>
        <View style={styles.form}>
          <CurrentPasswordField
            form={form}
            label={t('fields.password')}
            placeholder={t('fields.password')}
            isLabelHidden
            isOnGradient
          />
          <PasswordSubmitButton form={form} label={t('lockScreen.unlock')} isOnGradient />
        </View>
        <BiometricUnlock />
      </View>
      <Button
        variant="onGradientText"
        label={t('lockScreen.forgotPassword')}
        onPress={() => setIsEraseOpen(true)}
      />
      <EraseDataSheets
        isOpen={isEraseOpen}
        onClose={() => setIsEraseOpen(false)}
        reason="forgottenPassword"
      />
    </GradientScreen>
  );
}

const useStyles = createStyleHook(() => ({
  content: { flexGrow: 1, gap: spacing.xxl },
  header: { alignItems: 'center', gap: spacing.xs },
  title: { marginTop: spacing.md },
  form: { gap: spacing.md },
}));
