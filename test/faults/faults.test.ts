import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';

import { COMMAND_CASES } from './cases';
import { readStateWithoutCommand, runCase } from './runCase';

// Each test runs its command once for each of the command's calls.
jest.setTimeout(180_000);

const TITLED_CASES = COMMAND_CASES.map(commandCase => [
  [commandCase.command.name, commandCase.variant].filter(Boolean).join(', '),
  commandCase,
]);

/** Stored data cannot change between two such calls, so a persistent fault at either is the same. */
function continuesSqlSequence(call: string, previousCall = ''): boolean {
  return (
    call.startsWith('execute') &&
    previousCall.startsWith('execute') &&
    previousCall !== 'execute COMMIT'
  );
}

/** A new file's schema is created in one transaction. test/migration fails each of its statements. */
function continuesSchemaChange(call: string, previousCall = ''): boolean {
  return [call, previousCall].every(text => /^execute (ALTER|CREATE|DROP)/.test(text));
}

describe.each(TITLED_CASES)('%s', (_title, commandCase) => {
  let stateBefore;
  let referenceRun;

  beforeAll(async () => {
    stateBefore = await readStateWithoutCommand(commandCase);
    referenceRun = await runCase(commandCase, null);
  });

  function isUnchanged({ stateAtNextOpen }): boolean {
    // The system removes a pressed notification even if its action fails.
    const paths = commandCase.isHeadless ? ['delivered'] : [];
    return isEqual(omit(stateAtNextOpen, paths), omit(stateBefore, paths));
  }

  function isComplete({ stateAtNextOpen }): boolean {
    const paths = commandCase.optionalPaths ?? [];
    return isEqual(omit(stateAtNextOpen, paths), omit(referenceRun.stateAtNextOpen, paths));
  }

  function findStateViolation(run): string | null {
    if (run.feedback === 'failure') {
      return isUnchanged(run) ? null : 'reports a failure, but changed the state';
    }
    return isUnchanged(run) || isComplete(run) ? null : 'leaves a partial state';
  }

  function findFeedbackViolation(run): string | null {
    if (run.feedback !== 'failure' && !isComplete(run)) {
      return 'reports no failure, but lost the change';
    }
    if (run.feedback === 'none' && !isEqual(run.pending, referenceRun.pending)) {
      return 'shows no warning, but the pending notifications are wrong';
    }
    return run.feedback === 'none' && !run.hasLoggedError ? 'logs no error' : null;
  }

  async function listViolations(isPersistent, findViolation): Promise<string[]> {
    const violations = [];
    for (const [callIndex, call] of referenceRun.calls.entries()) {
      const repeatsPreviousFault = isPersistent ? continuesSqlSequence : continuesSchemaChange;
      if (repeatsPreviousFault(call, referenceRun.calls[callIndex - 1])) {
        continue;
      }
      const violation = findViolation(await runCase(commandCase, { callIndex, isPersistent }));
      if (violation !== null) {
        violations.push(`call ${callIndex} (${call}): ${violation}`);
      }
    }
    return violations;
  }

  it('succeeds without a fault', () => {
    expect(referenceRun.feedback).toBe('none');
  });

  it('ends in the state that it reports when any one call fails', async () => {
    const findViolation = run => findStateViolation(run) ?? findFeedbackViolation(run);

    expect(await listViolations(false, findViolation)).toEqual([]);
  });

  it('leaves no partial state when every call fails from any one on', async () => {
    expect(await listViolations(true, findStateViolation)).toEqual([]);
  });
});
