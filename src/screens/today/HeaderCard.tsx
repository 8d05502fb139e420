import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../shared/theme/createStyleHook';
import { Button } from '../../shared/ui/buttons/Button';
import { type Action, type PressHandler, Touchable } from '../../shared/ui/buttons/Touchable';
import { Icon, type IconComponent } from '../../shared/ui/icons/Icon';
import { useIsTextLarge } from '../../shared/ui/layout/useIsTextLarge';
import { Text } from '../../shared/ui/text/Text';

interface HeaderCardProps {
  /** Decorative, and left out at large text. */
  leading: ReactNode;
  title: string;
  subtitle: string | null;
  /** Makes the whole card a button. */
  link?: { icon: IconComponent; onPress: PressHandler };
  /** A button inside a card that has no `link`. */
  action?: Action;
}

/** The translucent card on Today's gradient. */
export function HeaderCard({ leading, title, subtitle, link, action }: HeaderCardProps): ReactNode {
  const isTextLarge = useIsTextLarge();
  const styles = useStyles();

  const content = (
    <View style={[styles.content, isTextLarge && styles.paddedContent]}>
      {!isTextLarge && leading}
      <View style={styles.texts}>
        <Text variant="bodyStrong" color="onGradient">
          {title}
        </Text>
        {subtitle !== null && (
          <Text variant="detail" color="onGradient">
            {subtitle}
          </Text>
        )}
      </View>
      {link && <Icon icon={link.icon} color="onGradient" strokeWidth={2} />}
    </View>
  );

  return link ? (
    <Touchable onPress={link.onPress} style={[styles.card, styles.linkCard]}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.card}>
      {content}
      {action && (
        <Button
          {...action}
          variant="onGradient"
          isCompact
          style={[styles.button, isTextLarge && styles.stackedButton]}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radius, spacing }) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: spacing.sm,
    minHeight: 60,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.card,
    backgroundColor: colors.gradientOverlay,
  },
  linkCard: { paddingEnd: spacing.lg },
  // With this `flexGrow`, `button` grows only on a line of its own.
  content: { flexGrow: 100, flexBasis: 170, flexDirection: 'row', alignItems: 'center', gap: 10 },
  paddedContent: { paddingVertical: spacing.xs },
  texts: { flex: 1 },
  button: { flexGrow: 1, minWidth: 78 },
  stackedButton: { width: '100%', marginBottom: 6 },
}));
