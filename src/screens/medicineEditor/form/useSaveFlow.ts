import isEqual from 'lodash/isEqual';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { submitMedicine } from '../../../commands/medicines/saveMedicine';
import { useCommand } from '../../../commands/useCommand';
import type { SavedMedicine } from '../../../features/medicines/editor/editorValues';
import { hasUnusualPillCount } from '../../../features/medicines/editor/unitChanges';
import type { MedicineDraft } from '../../../features/medicines/medicine';
import { formatMedicineName } from '../../../features/medicines/medicineNames';
import { getLargestDose } from '../../../features/medicines/schedule/doseRange';
import { showToast } from '../../../shared/ui/toasts/showToast';

/** A valid draft that waits for the user's answer in a sheet. */
interface SaveQuestion {
  kind: 'pillCount' | 'regimenChange';
  draft: MedicineDraft;
}

export interface SaveFlow {
  question: SaveQuestion | null;
  dismissQuestion: () => void;
  /** Saves `draft`, or sets the first `question` about it. */
  submitDraft: (draft: MedicineDraft) => Promise<void>;
  /** Like `submitDraft`, once the user has confirmed the pill count. */
  submitConfirmedDraft: (draft: MedicineDraft) => Promise<void>;
  handleSaved: (draft: MedicineDraft) => void;
  /** True once the medicine is saved or deleted. */
  isFinished: boolean;
  closeEditor: () => void;
}

/** The steps between a valid draft and the closed editor. `saved` is `null` for a new medicine. */
export function useSaveFlow(saved: SavedMedicine | null): SaveFlow {
  const { t } = useTranslation('medicineEditor');
  const runSubmitMedicine = useCommand(submitMedicine);
  const [question, setQuestion] = useState<SaveQuestion | null>(null);
  const [isFinished, setIsFinished] = useState(false);

  function handleSaved(draft: MedicineDraft): void {
    showToast({ message: t('saved', { name: formatMedicineName(draft) }) });
    setIsFinished(true);
  }

  async function submitConfirmedDraft(draft: MedicineDraft): Promise<void> {
    const result = await runSubmitMedicine(draft);
    if (result.isSuccess && result.value === 'saved') {
      handleSaved(draft);
    } else if (result.isSuccess) {
      setQuestion({ kind: 'regimenChange', draft });
    }
  }

  async function submitDraft(draft: MedicineDraft): Promise<void> {
    const isSavedDose =
      saved !== null && isEqual(getLargestDose(draft), getLargestDose(saved.version));
    if (hasUnusualPillCount(draft) && !isSavedDose) {
      setQuestion({ kind: 'pillCount', draft });
    } else {
      await submitConfirmedDraft(draft);
    }
  }

  return {
    question,
    dismissQuestion: () => setQuestion(null),
    submitDraft,
    submitConfirmedDraft,
    handleSaved,
    isFinished,
    closeEditor: () => setIsFinished(true),
  };
}
