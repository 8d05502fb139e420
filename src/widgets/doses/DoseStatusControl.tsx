import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { recordDoses } from '../../commands/doses/recordDoses';
import { useCommand } from '../../commands/useCommand';
import type { DoseEvent, DoseResolution } from '../../features/doses/doseEvent';
import { useServices } from '../../shared/platform/ServicesContext';
import { SegmentedControl } from '../../shared/ui/choices/SegmentedControl';
import { DoseWarningSheet } from './DoseWarningSheet';
import { useDoseWarnings } from './useDoseWarnings';

interface DoseStatusControlProps {
  dose: DoseEvent;
}

export function DoseStatusControl({ dose }: DoseStatusControlProps): ReactNode {
  const { t } = useTranslation('doses');
  const { haptics } = useServices();
  const record = useCommand(recordDoses);
  const { confirmIfEarly, warningSheetProps } = useDoseWarnings();

  async function changeResolution(resolution: DoseResolution | null): Promise<unknown> {
    const changes = [{ doseEventId: dose.id, resolution }];
    if (resolution === 'taken' && dose.resolution !== 'taken') {
      return confirmIfEarly([dose], () => {
        haptics.playLightImpact();
        return record(changes);
      });
    }
    return record(changes);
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
      <DoseWarningSheet {...warningSheetProps} />
    </>
  );
}
