import isEqual from 'lodash/isEqual';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getSavedUnitsPerDose } from '../../../features/medicines/editor/editorValues';
import { formatDose } from '../../../features/medicines/formatDose';
import { getLargestDose } from '../../../features/medicines/schedule/doseRange';
import { useLocalization } from '../../../shared/i18n/localization';
import { Notice } from '../../../shared/ui/feedback/Notice';
import { useEditorForm } from '../form/EditorFormContext';
import { SECTION_ICONS, useEditorNavigation } from '../form/editorSections';

/** Only the user knows whether a new dose means more tablets or stronger ones. */
export function SupplyUsageNotice(): ReactNode {
  const { t } = useTranslation('medicineEditor');
  const { saved, values, draft } = useEditorForm();
  const localization = useLocalization();
  const navigation = useEditorNavigation();

  if (!saved?.supply || !draft?.supply) {
    return null;
  }
  const isDoseChanged = !isEqual(getLargestDose(draft), getLargestDose(saved.version));
  if (!isDoseChanged || values.unitsPerDose !== getSavedUnitsPerDose(saved)) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon={SECTION_ICONS.supply}
      message={t('supply.doseChanged', {
        dose: formatDose(getLargestDose(draft), localization),
        amount: localization.formatter.formatNumber(Number(values.unitsPerDose)),
      })}
      actions={[{ label: t('supply.review'), onPress: () => navigation.navigate('supply') }]}
    />
  );
}
