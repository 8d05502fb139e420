import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DoseUnit } from '../../features/medicines/dose';
import { formatDose } from '../../features/medicines/formatDose';
import type { MedicineDraft } from '../../features/medicines/medicine';
import { findStrengthUnit } from '../../features/medicines/parseAmountText';
import { getLargestDose } from '../../features/medicines/schedule/doseRange';
import { useLocalization } from '../../shared/i18n/localization';
import { ConfirmSheet } from '../../shared/ui/sheets/ConfirmSheet';

interface PillCountSheetProps {
  draft: MedicineDraft;
  onClose: () => void;
  onConfirm: () => Promise<void>;
  onChangeUnit: (doseUnit: DoseUnit) => void;
}

/** Asks whether an unusual number of pills was meant in the unit of the strength. */
export function PillCountSheet({
  draft,
  onClose,
  onConfirm,
  onChangeUnit,
}: PillCountSheetProps): ReactNode {
  const { t } = useTranslation(['medicineEditor', 'common']);
  const localization = useLocalization();
  const largestDose = getLargestDose(draft);
  const dose = formatDose(largestDose, localization);
  const strengthUnit = findStrengthUnit(draft.strength, localization);
  const changeAction = strengthUnit && {
    label: t('pillCount.change', {
      dose: formatDose({ ...largestDose, doseUnit: strengthUnit }, localization),
    }),
    onPress: () => onChangeUnit(strengthUnit),
  };
  const confirmAction = { label: t('pillCount.confirm', { dose }), onPress: onConfirm };

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={t('pillCount.title', { dose })}
      message={t('pillCount.message')}
      actions={compact([changeAction, confirmAction]).map(action => ({
        ...action,
        variant: 'tinted',
      }))}
      cancelLabel={t('common:discardChanges.keepEditing')}
    />
  );
}
