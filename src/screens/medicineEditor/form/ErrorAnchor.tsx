import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useFieldRegistry } from './fieldRegistry';

interface ErrorAnchorProps {
  error: string | undefined;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Wraps a field, so that its screen can scroll to it while it has an `error`. */
export function ErrorAnchor({ error, style, children }: ErrorAnchorProps): ReactNode {
  const { registerInvalidView } = useFieldRegistry();
  const viewRef = useRef<View>(null);

  useLayoutEffect(
    () => (error && viewRef.current ? registerInvalidView(viewRef.current) : undefined),
    [error, registerInvalidView],
  );

  return (
    <View ref={viewRef} collapsable={false} style={style}>
      {children}
    </View>
  );
}
