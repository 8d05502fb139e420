import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  describeSupplyUsage,
  needsUsageReview,
} from '../../../features/medicines/supply/supplyUnits';
import { useLocalization } from '../../../shared/i18n/localization';
import { Notice } from '../../../shared/ui/feedback/Notice';
import { useEditorForm } from '../form/editorForm';
import { SECTION_ICONS, useEditorNavigation } from '../form/editorSections';

/** Only the user knows whether a new dose means more tablets or stronger ones. */
export function SupplyUsageNotice(): ReactNode {
  const { t } = useTranslation('medicineEditor');
  const { saved, draft } = useEditorForm();
  const localization = useLocalization();
  const navigation = useEditorNavigation();

  if (!saved?.supply || !draft?.supply || !needsUsageReview(saved.version, draft)) {
    return null;
  }
  const usage = describeSupplyUsage(draft, localization);

  return (
    <Notice
      tone="warning"
      icon={SECTION_ICONS.supply}
      message={usage === null ? t('supply.unitChanged') : t('supply.doseChanged', { usage })}
      actions={[{ label: t('supply.review'), onPress: () => navigation.navigate('supply') }]}
    />
  );
}
