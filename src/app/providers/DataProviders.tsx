import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Provider as StoreProvider } from 'react-redux';

import type { CommandContext } from '../../commands/CommandContext';
import { CommandReactContext } from '../../commands/useCommand';
import { DatabaseContext } from '../../shared/database/useDatabaseQuery';

interface DataProvidersProps {
  context: CommandContext;
  children: ReactNode;
}

export function DataProviders({ context, children }: DataProvidersProps): ReactNode {
  return (
    <CommandReactContext value={context}>
      <DatabaseContext value={context.database}>
        <QueryClientProvider client={context.queryClient}>
          <StoreProvider store={context.store}>{children}</StoreProvider>
        </QueryClientProvider>
      </DatabaseContext>
    </CommandReactContext>
  );
}
