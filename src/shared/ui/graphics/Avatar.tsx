import User from 'lucide-react-native/icons/user';
import { type ReactNode, useState } from 'react';
import { Image, View } from 'react-native';

import { getInitials } from '../../text/personName';
import { createStyleHook } from '../../theme/createStyleHook';
import { sizes } from '../../theme/tokens';
import { Icon } from '../icons/Icon';
import { Text } from '../text/Text';
import { GradientFill } from './GradientFill';

const LARGE_INITIALS_MIN_SIZE = 96;

interface AvatarProps {
  /** Its initials are shown while there is no photo. */
  name: string;
  photoUri?: string | null;
  /** Defaults to 48. */
  size?: number;
  isOnGradient?: boolean;
}

export function Avatar({
  name,
  photoUri,
  size = sizes.touchTarget,
  isOnGradient = false,
}: AvatarProps): ReactNode {
  const styles = useStyles();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const initials = getInitials(name);

  function renderContent(): ReactNode {
    if (photoUri && photoUri !== failedUri) {
      return (
        <Image
          accessibilityIgnoresInvertColors
          source={{ uri: photoUri }}
          onError={() => setFailedUri(photoUri)}
          style={{ width: size, height: size }}
        />
      );
    }
    if (initials === '') {
      return <Icon icon={User} color="onGradient" size={size / 2} />;
    }
    return (
      <Text
        variant={size >= LARGE_INITIALS_MIN_SIZE ? 'display' : 'heading'}
        color="onGradient"
        maxFontSizeMultiplier={1.2}
      >
        {initials}
      </Text>
    );
  }

  return (
    <View style={[styles.circle, { width: size, height: size }]}>
      {!isOnGradient && <GradientFill gradient="button" />}
      {renderContent()}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radius }) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.gradientOverlay,
    overflow: 'hidden',
  },
}));
