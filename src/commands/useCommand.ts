import { createContext, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { RefusalError } from '../shared/errors/RefusalError';
import { useRequiredContext } from '../shared/react/useRequiredContext';
import { showToast } from '../shared/ui/toasts/showToast';
import type { CommandContext } from './CommandContext';

export type CommandResult<Value> = { isSuccess: true; value: Value } | { isSuccess: false };

export const CommandReactContext = createContext<CommandContext | null>(null);

export function useCommandContext(): CommandContext {
  return useRequiredContext(CommandReactContext, 'CommandReactContext');
}

/** Binds a command to the context. The result never rejects: a failure is shown as a toast. */
export function useCommand<Arguments extends unknown[], Value>(
  command: (context: CommandContext, ...commandArguments: Arguments) => Promise<Value>,
): (...commandArguments: Arguments) => Promise<CommandResult<Value>> {
  const context = useCommandContext();
  const { t } = useTranslation('errors');

  return useCallback(
    async (...commandArguments) => {
      try {
        return { isSuccess: true, value: await command(context, ...commandArguments) };
      } catch (error) {
        if (error instanceof RefusalError) {
          showToast({ tone: 'danger', message: t(`refusal.${error.reason}`) });
        } else {
          context.services.logger.logError(command.name, error);
          showToast({ tone: 'danger', message: t('writeFailed') });
        }
        return { isSuccess: false };
      }
    },
    [command, context, t],
  );
}
