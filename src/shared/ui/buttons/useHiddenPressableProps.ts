import { useContext } from 'react';
import type { PressableProps } from 'react-native';

import { ContentHiddenContext } from '../layout/ContentHiddenContext';

/** Keeps a hardware keyboard from focusing or pressing a `Pressable` that the app lock covers. */
export function useHiddenPressableProps(): Pick<PressableProps, 'disabled' | 'focusable'> {
  return useContext(ContentHiddenContext) ? { disabled: true, focusable: false } : {};
}
