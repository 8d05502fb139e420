import type { CommandContext } from './CommandContext';

/** Runs a step whose failure must not fail its command. Never rejects: an error is only logged. */
export async function runBestEffort(
  { services }: CommandContext,
  operation: string,
  runStep: () => unknown,
): Promise<void> {
  try {
    await runStep();
  } catch (error) {
    services.logger.logError(operation, error);
  }
}
