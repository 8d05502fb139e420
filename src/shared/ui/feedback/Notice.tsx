import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type Tone, TONE_COLORS } from '../../theme/colors';
import { createStyleHook } from '../../theme/createStyleHook';
import { useTheme } from '../../theme/ThemeProvider';
import { Button } from '../buttons/Button';
import { IconButton } from '../buttons/IconButton';
import { TextButton } from '../buttons/TextButton';
import type { Action, PressHandler } from '../buttons/Touchable';
import { Icon, type IconComponent } from '../icons/Icon';
import { useIsTextLarge } from '../layout/useIsTextLarge';
import { WrappingRow } from '../layout/WrappingRow';
import { Text } from '../text/Text';
import { NoticeStackToggle, useStackedNotice } from './NoticeStack';

interface NoticeProps {
  /** Defaults to `info`. */
  tone?: Tone;
  icon: IconComponent;
  title?: string;
  message: string;
  /** Buttons under the message. With a `title`, a single one is a text button beside it. */
  actions?: Action[];
  /** Adds a button labeled "Dismiss" beside `title`. */
  onDismiss?: PressHandler;
}

export function Notice({
  tone = 'info',
  icon,
  title,
  message,
  actions = [],
  onDismiss,
}: NoticeProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isTextLarge = useIsTextLarge();
  const { isHidden, toggleProps } = useStackedNotice();
  const styles = useStyles();
  const { foreground, background } = TONE_COLORS[tone];
  const inlineAction = title && actions.length === 1 && !isTextLarge ? actions[0] : undefined;
  const hasButtons = actions.length > 0 && inlineAction === undefined;

  if (isHidden) {
    return null;
  }

  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <View style={isTextLarge ? styles.stacked : styles.inline}>
        <Icon icon={icon} color={foreground} />
        <View style={[styles.texts, !isTextLarge && styles.inlineTexts]}>
          {title ? (
            <Text variant="bodyStrong" style={onDismiss && !isTextLarge && styles.dismissibleTitle}>
              {title}
            </Text>
          ) : null}
          <View style={inlineAction && styles.messageLine}>
            <Text variant={hasButtons && !title ? 'body' : 'detail'}>{message}</Text>
            {inlineAction && (
              <View style={styles.inlineAction}>
                <TextButton {...inlineAction} color={foreground} icon={ChevronRight} />
              </View>
            )}
          </View>
        </View>
        {onDismiss && (
          <IconButton
            icon={X}
            color={foreground}
            accessibilityLabel={t('dismiss')}
            onPress={onDismiss}
            style={styles.dismiss}
          />
        )}
      </View>
      {hasButtons && (
        <WrappingRow>
          {actions.map(action => (
            <Button key={action.label} {...action} variant="surface" color={foreground} isCompact />
          ))}
        </WrappingRow>
      )}
      {toggleProps && <NoticeStackToggle {...toggleProps} />}
    </View>
  );
}

const useStyles = createStyleHook(({ radius, spacing }) => ({
  notice: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
  inline: { flexDirection: 'row', gap: spacing.md },
  stacked: { gap: spacing.sm, marginTop: spacing.xs },
  texts: { justifyContent: 'center', gap: 2 },
  inlineTexts: { flex: 1 },
  dismissibleTitle: { marginEnd: spacing.xxxl },
  messageLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  // The negative margin keeps the touch target from adding to the notice's height.
  inlineAction: { maxWidth: '100%', marginStart: 'auto', marginVertical: -spacing.md },
  dismiss: { position: 'absolute', top: -spacing.md, end: -spacing.md },
}));
