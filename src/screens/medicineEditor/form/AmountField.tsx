import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useEditorForm } from './EditorFormContext';
import { NumberField, type NumberFieldProps } from './NumberField';

/** A `NumberField` in the medicine's unit. */
export function AmountField(props: Omit<NumberFieldProps, 'suffix' | 'isInteger'>): ReactNode {
  const { t } = useTranslation('units');
  const { values } = useEditorForm();
  return <NumberField {...props} suffix={t(`unitName.${values.doseUnit}`)} />;
}
