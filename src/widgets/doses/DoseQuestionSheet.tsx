import { type ReactNode, useCallback, useState } from 'react';

import type { CommandContext } from '../../commands/CommandContext';
import { useCommand } from '../../commands/useCommand';
import type { DoseWarning, WarningContext } from '../../features/doses/recording/doseWarnings';
import { type Localization, useLocalization } from '../../shared/i18n/localization';
import { readCurrentTime } from '../../shared/time/currentTime';
import type { Action } from '../../shared/ui/buttons/Touchable';
import { ConfirmSheet } from '../../shared/ui/sheets/ConfirmSheet';
import { TakenTimePicker, type TakenTimePickerProps } from './TakenTimePicker';

/** What the user is asked before a dose is recorded. */
type DoseQuestion =
  | { kind: 'choice'; title: string; message: string; answers: Action[] }
  | ({ kind: 'time' } & Omit<TakenTimePickerProps, 'onClose'>);

export interface DoseQuestionSheetProps {
  question: DoseQuestion | null;
  onClose: () => void;
}

export function DoseQuestionSheet({ question, onClose }: DoseQuestionSheetProps): ReactNode {
  if (question === null) {
    return null;
  }
  if (question.kind === 'time') {
    return <TakenTimePicker {...question} onClose={onClose} />;
  }
  return (
    <ConfirmSheet
      // A new `question.title` remounts the sheet, so that it slides in again.
      key={question.title}
      isOpen
      onClose={onClose}
      title={question.title}
      message={question.message}
      actions={question.answers.map(answer => ({ ...answer, variant: 'tinted' }))}
    />
  );
}

type WarningFinder = (context: WarningContext) => DoseWarning | null;

async function readWarning(
  { database, services }: CommandContext,
  findWarning: WarningFinder,
  localization: Localization,
): Promise<DoseWarning | null> {
  return findWarning({ database, time: readCurrentTime(services.clock), localization });
}

interface DoseQuestions {
  askQuestion: (question: DoseQuestion) => void;
  /** Runs `write` at once if there is no warning, and otherwise once the user has confirmed it. */
  confirmWarning: (findWarning: WarningFinder, write: () => Promise<unknown>) => Promise<void>;
  questionProps: DoseQuestionSheetProps;
}

export function useDoseQuestions(): DoseQuestions {
  const localization = useLocalization();
  const runReadWarning = useCommand(readWarning);
  const [question, setQuestion] = useState<DoseQuestion | null>(null);

  const confirmWarning = useCallback<DoseQuestions['confirmWarning']>(
    async (findWarning, write) => {
      const result = await runReadWarning(findWarning, localization);
      if (!result.isSuccess) {
        return;
      }
      if (result.value === null) {
        await write();
        return;
      }
      const { title, message, confirmLabel: label } = result.value;
      setQuestion({ kind: 'choice', title, message, answers: [{ label, onPress: write }] });
    },
    [localization, runReadWarning],
  );

  return {
    askQuestion: setQuestion,
    confirmWarning,
    questionProps: { question, onClose: () => setQuestion(null) },
  };
}
