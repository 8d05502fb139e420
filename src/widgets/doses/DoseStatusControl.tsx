import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { recordDoses } from '../../commands/doses/recordDoses';
import { useCommand } from '../../commands/useCommand';
import {
  type DoseEvent,
  type DoseResolution,
  SKIP_REASONS,
  type SkipReason,
} from '../../features/doses/doseEvent';
import { Chip } from '../../shared/ui/choices/Chip';
import { ChipGrid } from '../../shared/ui/choices/ChipGrid';
import { SegmentedControl } from '../../shared/ui/choices/SegmentedControl';
import { Field } from '../../shared/ui/fields/Field';
import { DoseQuestionSheet } from './DoseQuestionSheet';
import { useDoseActions } from './useDoseActions';

interface DoseStatusControlProps {
  dose: DoseEvent;
}

/** The status of a changeable scheduled dose, with the optional reason for a skip. */
export function DoseStatusControl({ dose }: DoseStatusControlProps): ReactNode {
  const { t } = useTranslation('doses');
  const runRecordDoses = useCommand(recordDoses);
  const { actions, questionProps } = useDoseActions({ offersUndo: false });

  function changeResolution(resolution: DoseResolution | null): unknown {
    switch (resolution) {
      case dose.resolution:
        return undefined;
      case 'taken':
        return actions.takeDoses([dose]);
      case 'skipped':
        return actions.skipDose(dose);
      default:
        return runRecordDoses([{ doseEventId: dose.id, resolution: null }]);
    }
  }

  function toggleSkipReason(reason: SkipReason): Promise<unknown> {
    const skipReason = reason === dose.skipReason ? null : reason;
    return runRecordDoses([{ doseEventId: dose.id, resolution: 'skipped', skipReason }]);
  }

  return (
    <>
      <SegmentedControl<DoseResolution | null>
        label={t('sheet.status')}
        options={[
          { value: 'taken', label: t('status.taken') },
          { value: 'skipped', label: t('status.skipped') },
          { value: null, label: t('sheet.notRecorded') },
        ]}
        value={dose.resolution}
        onChange={changeResolution}
      />
      {dose.resolution === 'skipped' && (
        <Field label={t('sheet.skipReason')}>
          <ChipGrid role="group" label={t('sheet.skipReason')} columnCount={2}>
            {SKIP_REASONS.map(reason => (
              <Chip
                key={reason}
                role="checkbox"
                isInGrid
                label={t(`skipReason.${reason}`)}
                isSelected={reason === dose.skipReason}
                onPress={() => toggleSkipReason(reason)}
              />
            ))}
          </ChipGrid>
        </Field>
      )}
      <DoseQuestionSheet {...questionProps} />
    </>
  );
}
