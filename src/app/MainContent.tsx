import type { ReactNode } from 'react';

import { ClockQuestionSheet } from '../widgets/clock/ClockQuestionSheet';
import { RootNavigator } from './navigation/RootNavigator';
import { ScreenHost } from './ScreenHost';
import { useDoseRefresh } from './useDoseRefresh';

export function MainContent(): ReactNode {
  // Outside `ScreenHost`, so that reminders are refilled while the app is locked too.
  useDoseRefresh();

  return (
    <ScreenHost>
      <RootNavigator />
      <ClockQuestionSheet />
    </ScreenHost>
  );
}
