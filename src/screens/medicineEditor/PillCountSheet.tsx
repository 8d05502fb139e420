import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDose } from '../../features/medicines/formatDose';
import type { MedicineDraft } from '../../features/medicines/medicine';
import { getLargestDose } from '../../features/medicines/schedule/doseRange';
import { useLocalization } from '../../shared/i18n/localization';
import { ConfirmSheet } from '../../shared/ui/sheets/ConfirmSheet';

interface PillCountSheetProps {
  draft: MedicineDraft;
  onClose: () => void;
  onConfirm: () => Promise<void>;
  onChangeToMg: () => void;
}

/** Asks whether an unusual number of pills was meant as an amount in mg. */
export function PillCountSheet({
  draft,
  onClose,
  onConfirm,
  onChangeToMg,
}: PillCountSheetProps): ReactNode {
  const { t } = useTranslation(['medicineEditor', 'common']);
  const localization = useLocalization();
  const largestDose = getLargestDose(draft);
  const dose = formatDose(largestDose, localization);
  const doseInMg = formatDose({ ...largestDose, doseUnit: 'mg' }, localization);

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={t('pillCount.title', { dose })}
      message={t('pillCount.message')}
      actions={[
        {
          label: t('pillCount.change', { dose: doseInMg }),
          variant: 'tinted',
          onPress: onChangeToMg,
        },
        { label: t('pillCount.confirm', { dose }), variant: 'tinted', onPress: onConfirm },
      ]}
      cancelLabel={t('common:discardChanges.keepEditing')}
    />
  );
}
