import { type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

import { createStyleHook } from '../../theme/createStyleHook';
import { type TextVariant, typography } from '../../theme/typography';
import { Text } from '../text/Text';
import { Screen, type ScreenContentProps } from './Screen';

/** Above this height, the title has wrapped at a large text size. */
const MAX_TITLE_HEIGHT = 2.25 * typography.title.lineHeight;

interface TabScreenProps extends ScreenContentProps {
  title: string;
  /** `IconButton`s of the `surface` variant. */
  actions?: ReactNode;
}

export function TabScreen({ title, actions, toolbar, children }: TabScreenProps): ReactNode {
  const styles = useStyles();
  const [titleVariant, setTitleVariant] = useState<TextVariant>('title');

  function handleTitleLayout(event: LayoutChangeEvent): void {
    if (event.nativeEvent.layout.height > MAX_TITLE_HEIGHT) {
      setTitleVariant('heading');
    }
  }

  const header = (
    <View style={styles.header}>
      <Text role="heading" variant={titleVariant} onLayout={handleTitleLayout}>
        {title}
      </Text>
      <View style={styles.actions}>{actions}</View>
    </View>
  );

  return (
    <Screen header={header} toolbar={toolbar}>
      {children}
    </Screen>
  );
}

const useStyles = createStyleHook(({ sizes, spacing }) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    minHeight: sizes.touchTarget,
    margin: spacing.md,
    marginStart: spacing.xl,
  },
  actions: { flexDirection: 'row', gap: spacing.sm, marginStart: 'auto' },
}));
