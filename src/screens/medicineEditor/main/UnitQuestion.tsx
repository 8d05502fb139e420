import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { findAlternativeUnit, pickUnit } from '../../../features/medicines/editor/unitChanges';
import { formatDoseRange } from '../../../features/medicines/formatDose';
import { getDoseRange } from '../../../features/medicines/schedule/doseRange';
import { useLocalization } from '../../../shared/i18n/localization';
import { Notice } from '../../../shared/ui/feedback/Notice';
import { useEditorForm } from '../form/editorForm';

/** Asks what a typed amount means after the form or the strength has changed. */
export function UnitQuestion(): ReactNode {
  const { t } = useTranslation('medicineEditor');
  const { values, draft, changeValues } = useEditorForm();
  const localization = useLocalization();
  const alternativeUnit = draft && findAlternativeUnit(values, draft, localization);

  if (draft === null || alternativeUnit === null) {
    return null;
  }

  return (
    <Notice
      tone="warning"
      icon={Info}
      message={t('unitQuestion')}
      actions={[alternativeUnit, values.doseUnit].map(doseUnit => ({
        label: formatDoseRange({ ...getDoseRange(draft), doseUnit }, localization),
        onPress: () => changeValues(pickUnit(values, doseUnit)),
      }))}
    />
  );
}
