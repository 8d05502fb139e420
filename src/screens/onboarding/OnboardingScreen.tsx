import type { ReactNode } from 'react';

import { StackScreen } from '../../shared/ui/layout/StackScreen';

export function OnboardingScreen(): ReactNode {
  return <StackScreen title="Onboarding">{null}</StackScreen>;
}
