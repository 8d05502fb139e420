import { type ReactNode, useState } from 'react';

import type { DoseEvent } from '../../features/doses/doseEvent';
import {
  createTakenTimeDraft,
  getDraftInstant,
  pickDraftTime,
  type TakenTimeDraft,
} from '../../features/doses/recording/takenTime';
import { useLocalization } from '../../shared/i18n/localization';
import { useServices } from '../../shared/platform/PlatformServices';
import { addDays } from '../../shared/time/localDate';
import { toInstant, toLocalDateTime } from '../../shared/time/timeZone';
import { useTimeZone } from '../../shared/time/useClock';
import { Button } from '../../shared/ui/buttons/Button';
import { DividedList } from '../../shared/ui/cards/DividedList';
import { DateRow } from '../../shared/ui/pickers/DateRow';
import { DateTimePickerModal } from '../../shared/ui/pickers/DateTimePickerModal';
import { TimeRow } from '../../shared/ui/pickers/TimeRow';
import { BottomSheet } from '../../shared/ui/sheets/BottomSheet';

export interface TakenTimePickerProps {
  /** The picker starts at the time when it was taken, or else at its due time. */
  dose: DoseEvent;
  onPick: (takenAt: number) => unknown;
  /** Called on cancel, and before `onPick`. */
  onClose: () => void;
}

/**
 * Open while mounted. It works in the zone of the dose's record. Today's scheduled dose needs only
 * the time picker. Any other gets a sheet, so that its date and time are saved together.
 */
export function TakenTimePicker({ dose, onPick, onClose }: TakenTimePickerProps): ReactNode {
  const { t } = useLocalization();
  const { clock } = useServices();
  const currentTimeZone = useTimeZone();
  const [draft, setDraft] = useState(() => createTakenTimeDraft(dose, currentTimeZone));
  const [isRefused, setIsRefused] = useState(false);

  const isScheduled = dose.kind === 'scheduled';
  const latestDate = toLocalDateTime(clock.getNowMs(), draft.timeZone).localDate;
  const isInOtherZone = toInstant(draft, currentTimeZone) !== toInstant(draft, draft.timeZone);
  const [isDateImplied] = useState(
    isScheduled &&
      !isInOtherZone &&
      dose.localDate === latestDate &&
      draft.localDate === latestDate,
  );

  function changeDraft(nextDraft: TakenTimeDraft): void {
    setDraft(nextDraft);
    setIsRefused(false);
  }

  function submitDraft(): unknown {
    const takenAt = getDraftInstant(draft);
    if (takenAt > clock.getNowMs()) {
      return setIsRefused(true);
    }
    onClose();
    return onPick(takenAt);
  }

  if (isDateImplied) {
    return (
      <DateTimePickerModal
        isOpen
        onClose={onClose}
        mode="time"
        title={t('doses:sheet.takenAt')}
        value={draft.localTime}
        onConfirm={localTime =>
          onPick(getDraftInstant(pickDraftTime(draft, localTime, clock.getNowMs())))
        }
      />
    );
  }

  return (
    <BottomSheet
      isOpen
      onClose={onClose}
      title={t('doses:sheet.takenAt')}
      message={isInOtherZone ? t('doses:sheet.otherZone') : undefined}
      footer={<Button label={t('doses:details.save')} onPress={submitDraft} />}
    >
      <DividedList>
        <DateRow
          title={t('doses:logForm.date')}
          value={draft.localDate}
          minimumDate={isScheduled ? addDays(dose.localDate, -1) : undefined}
          maximumDate={latestDate}
          onChange={localDate => changeDraft({ ...draft, localDate, isDatePicked: true })}
        />
        <TimeRow
          title={t('doses:logForm.time')}
          value={draft.localTime}
          error={isRefused ? t('errors:refusal.futureTime') : undefined}
          onChange={localTime => changeDraft(pickDraftTime(draft, localTime, clock.getNowMs()))}
        />
      </DividedList>
    </BottomSheet>
  );
}
