import { type ReactNode, useLayoutEffect } from 'react';
import { View } from 'react-native';

import { useServices } from '../../shared/platform/PlatformServices';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { GradientFill } from '../../shared/ui/graphics/GradientFill';
import { LogoMark } from '../../shared/ui/icons/LogoMark';

interface PrivacyCoverProps {
  isEnabled: boolean;
}

/** Keeps the content out of the app switcher. */
export function PrivacyCover({ isEnabled }: PrivacyCoverProps): ReactNode {
  const { appState, screenPrivacy } = useServices();
  const { useAppState } = appState;
  const isAppActive = useAppState() === 'active';
  const styles = useStyles();

  // Android takes its snapshot before a cover can render.
  useLayoutEffect(() => screenPrivacy.setAppSwitcherHidden(isEnabled), [isEnabled, screenPrivacy]);

  if (!isEnabled || isAppActive) {
    return null;
  }
  return (
    <View testID="privacyCover" style={styles.cover}>
      <GradientFill gradient="header" />
      <LogoMark />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  cover: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.onGradientInverse,
  },
}));
