import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDose } from '../../../features/medicines/formatDose';
import { useLocalization } from '../../../shared/i18n/localization';
import { Notice } from '../../../shared/ui/feedback/Notice';
import { useEditorForm } from '../form/EditorFormContext';
import { SECTION_ICONS, useEditorNavigation } from '../form/editorSections';

/** Only the user knows whether a new dose means more tablets or stronger ones. */
export function SupplyUsageNotice(): ReactNode {
  const { t } = useTranslation('medicineEditor');
  const { saved, draft } = useEditorForm();
  const localization = useLocalization();
  const navigation = useEditorNavigation();

  if (!saved?.supply || !draft?.supply) {
    return null;
  }
  const isDoseChanged = draft.doseAmount !== saved.doseAmount || draft.doseUnit !== saved.doseUnit;
  if (!isDoseChanged || draft.supply.unitsPerDose !== saved.supply.unitsPerDose) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon={SECTION_ICONS.supply}
      message={t('supply.doseChanged', {
        dose: formatDose(draft, localization),
        amount: localization.formatter.formatNumber(saved.supply.unitsPerDose),
      })}
      actions={[{ label: t('supply.review'), onPress: () => navigation.navigate('supply') }]}
    />
  );
}
