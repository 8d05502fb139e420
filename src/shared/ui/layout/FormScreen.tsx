import type { ReactNode } from 'react';

import { ScreenScrollView, type ScreenScrollViewProps } from './ScreenScrollView';
import { StackScreen, type StackScreenProps } from './StackScreen';

type FormScreenProps = StackScreenProps & Pick<ScreenScrollViewProps, 'footer'>;

/** A `StackScreen` whose children scroll, with the focused field and `footer` above the keyboard. */
export function FormScreen({ footer, children, ...stackScreenProps }: FormScreenProps): ReactNode {
  return (
    <StackScreen {...stackScreenProps}>
      <ScreenScrollView footer={footer}>{children}</ScreenScrollView>
    </StackScreen>
  );
}
