import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormRow } from '../../../shared/ui/rows/FormRow';
import { useEditorForm } from '../form/editorForm';
import { type EditorSection, SECTION_ICONS, useEditorNavigation } from '../form/editorSections';

interface SectionRowProps {
  section: EditorSection;
  value?: string;
  description?: string;
  /** Adds a button that turns the section off. */
  onRemove?: () => void;
}

/** Summarizes a section, shows its first error and opens its screen. */
export function SectionRow({ section, value, description, onRemove }: SectionRowProps): ReactNode {
  const { t } = useTranslation(['medicineEditor', 'common']);
  const { findSectionError } = useEditorForm();
  const navigation = useEditorNavigation();
  const message = findSectionError(section);
  const title = t(`${section}.title`);

  return (
    <FormRow
      icon={SECTION_ICONS[section]}
      title={title}
      value={value}
      description={description}
      error={message && t('error.inSection', { message })}
      removeAction={onRemove && { label: t('common:remove', { label: title }), onPress: onRemove }}
      onPress={() => navigation.navigate(section)}
    />
  );
}
