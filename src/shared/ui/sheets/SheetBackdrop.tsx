import type { BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { createStyleHook } from '../../theme/createStyleHook';
import { usePressableProps } from '../buttons/usePressableProps';
import { closeTopSheet } from './sheetStack';

export function SheetBackdrop({ animatedIndex }: BottomSheetBackdropProps): ReactNode {
  const { t } = useTranslation();
  const pressableProps = usePressableProps({ onPress: closeTopSheet });
  const styles = useStyles();
  // animatedIndex runs from -1 (closed) to 0 (open).
  const fadeStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));

  return (
    <Pressable {...pressableProps} role="button" aria-label={t('close')} style={styles.backdrop}>
      <Animated.View style={[styles.tint, fadeStyle]} />
    </Pressable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  backdrop: { position: 'absolute', inset: 0 },
  tint: { flex: 1, backgroundColor: colors.backdrop },
}));
