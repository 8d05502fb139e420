import { createContext, type ReactNode, useContext } from 'react';
import { type AccessibilityProps, View } from 'react-native';

import { createStyleHook } from '../../theme/createStyleHook';
import { type PressHandler, Touchable } from '../buttons/Touchable';
import { SurfaceContext } from '../cards/Card';
import { useIsTextLarge } from '../layout/useIsTextLarge';
import { Text } from '../text/Text';

/** Screen readers offer actions only on the focused element, which is the `ItemRow`. */
export const RowActionsContext = createContext<AccessibilityProps>({});

interface ItemRowProps {
  /** A `GradientShape` of the default size. */
  leading: ReactNode;
  /** A string, or nested `Text`s for mixed styles. It is never truncated. */
  title: ReactNode;
  /** Like `title`. */
  subtitle?: ReactNode;
  /** A further line of any length, such as the user's note. */
  note?: string | null;
  /** Not interactive: a `StatusChip` or a time. It moves under the texts when it does not fit. */
  trailing?: ReactNode;
  /** Wraps long texts beside a narrow `trailing`, instead of moving that under them. */
  wrapsTexts?: boolean;
  /** A control at the end, outside the row's own press area. */
  control?: ReactNode;
  /** Buttons or a `ProgressBar` under the texts, outside the row's own press area. */
  footer?: ReactNode;
  onPress?: PressHandler;
  /** Defaults to the row's texts. */
  accessibilityLabel?: string;
}

/** A row with a shape, for a `GroupCard` or `GroupRow`. It brings its own horizontal padding. */
export function ItemRow({
  leading,
  title,
  subtitle,
  note,
  trailing,
  wrapsTexts = false,
  control,
  footer,
  onPress,
  accessibilityLabel,
}: ItemRowProps): ReactNode {
  const actionProps = useContext(RowActionsContext);
  const isInPaddedCard = useContext(SurfaceContext);
  const isTextLarge = useIsTextLarge();
  const styles = useStyles();
  const footerStyle = [styles.footer, !isTextLarge && styles.indented];
  const mainProps = {
    ...actionProps,
    'aria-label': accessibilityLabel,
    style: [styles.main, !isTextLarge && styles.mainInline],
  };

  const noteText = note ? (
    <Text variant="detail" color="textSecondary">
      {note}
    </Text>
  ) : null;

  const content = (
    <>
      {leading}
      <View style={!isTextLarge && styles.bodyInline}>
        <View style={styles.line}>
          <View style={[styles.texts, wrapsTexts && !isTextLarge && styles.wrappingTexts]}>
            <Text variant="bodyStrong">{title}</Text>
            {subtitle ? (
              <Text variant="detail" color="textSecondary">
                {subtitle}
              </Text>
            ) : null}
          </View>
          {trailing}
        </View>
        {!control && noteText}
      </View>
    </>
  );

  return (
    <View style={!isInPaddedCard && styles.padded}>
      <View style={!isTextLarge && styles.line}>
        {onPress ? (
          <Touchable {...mainProps} onPress={onPress}>
            {content}
          </Touchable>
        ) : (
          <View {...mainProps} accessible role="group">
            {content}
          </View>
        )}
        {control ? (
          <View style={isTextLarge ? styles.stackedControl : styles.control}>{control}</View>
        ) : null}
      </View>
      {/* Inside the press area, a long note would push the control onto its own line. */}
      {control && noteText ? <View style={[footerStyle, styles.note]}>{noteText}</View> : null}
      {footer ? <View style={footerStyle}>{footer}</View> : null}
    </View>
  );
}

const useStyles = createStyleHook(({ sizes, spacing }) => ({
  padded: { paddingHorizontal: spacing.lg },
  // Items use maxWidth, not flexShrink: Yoga never wraps beside an item that both grows and shrinks.
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  main: {
    flexGrow: 1,
    maxWidth: '100%',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    paddingVertical: 11,
  },
  // With this basis the texts wrap before a narrow control moves onto its own line.
  mainInline: { flexBasis: '55%', flexDirection: 'row', alignItems: 'center' },
  // In a column, Yoga would grow it to the height of both lines and push the control out of the row.
  bodyInline: { flexGrow: 1, flexShrink: 1 },
  texts: { flexGrow: 1, maxWidth: '100%' },
  wrappingTexts: { flexBasis: '55%' },
  control: { marginStart: 'auto', maxWidth: '100%' },
  stackedControl: { alignItems: 'flex-start', marginTop: -spacing.md, marginBottom: spacing.xs },
  note: { marginTop: -spacing.sm },
  footer: { gap: spacing.sm, paddingBottom: spacing.md },
  indented: { marginStart: sizes.shape + spacing.md },
}));
