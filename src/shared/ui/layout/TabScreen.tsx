import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../theme/createStyleHook';
import { Text } from '../text/Text';
import { Screen, type ScreenContentProps } from './Screen';

interface TabScreenProps extends ScreenContentProps {
  title: string;
  /** `IconButton`s of the `surface` variant. */
  actions?: ReactNode;
}

export function TabScreen({ title, actions, toolbar, children }: TabScreenProps): ReactNode {
  const styles = useStyles();

  const header = (
    <View style={styles.header}>
      <Text role="heading" variant="title">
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
