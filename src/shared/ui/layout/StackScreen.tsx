import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyleHook } from '../../theme/createStyleHook';
import { IconButton } from '../buttons/IconButton';
import { Text } from '../text/Text';
import { Screen, type ScreenContentProps } from './Screen';

/** The header does not scroll, so a larger title would leave little room above the keyboard. */
const MAX_TITLE_SCALE = 1.5;

export interface StackScreenProps extends ScreenContentProps {
  title: string;
  /** An `IconButton` at the end of the header. */
  action?: ReactNode;
}

export function StackScreen({ title, action, toolbar, children }: StackScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();

  const header = (
    <View style={styles.header}>
      <IconButton
        icon={ChevronLeft}
        iconSize={26}
        color="textPrimary"
        accessibilityLabel={t('back')}
        onPress={() => navigation.goBack()}
      />
      <Text
        role="heading"
        variant="heading"
        maxFontSizeMultiplier={MAX_TITLE_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      {action}
    </View>
  );

  return (
    <Screen header={header} toolbar={toolbar}>
      {children}
    </Screen>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.xs,
  },
  title: { flex: 1 },
}));
