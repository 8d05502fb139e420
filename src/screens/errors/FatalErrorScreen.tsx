import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '../../shared/ui/feedback/ErrorState';
import { Screen } from '../../shared/ui/layout/Screen';

export type FatalErrorKind = 'crash' | 'database' | 'migration' | 'newerDatabase';

interface FatalErrorScreenProps {
  kind: FatalErrorKind;
  onRetry: () => void;
}

export function FatalErrorScreen({ kind, onRetry }: FatalErrorScreenProps): ReactNode {
  const { t } = useTranslation('errors');

  return (
    <Screen>
      <ErrorState title={t(`${kind}.title`)} message={t(`${kind}.message`)} onRetry={onRetry} />
    </Screen>
  );
}
