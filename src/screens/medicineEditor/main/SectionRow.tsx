import find from 'lodash/find';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowError } from '../../../shared/ui/pickers/RowError';
import { ListRow } from '../../../shared/ui/rows/ListRow';
import { useEditorForm } from '../form/EditorFormContext';
import {
  type EditorSection,
  isFieldInSection,
  SECTION_ICONS,
  useEditorNavigation,
} from '../form/editorSections';
import { ErrorAnchor } from '../form/ErrorAnchor';

interface SectionRowProps {
  section: EditorSection;
  value?: string;
  description?: string;
}

/** Summarizes a section, shows its first error and opens its screen. */
export function SectionRow({ section, value, description }: SectionRowProps): ReactNode {
  const { t } = useTranslation('medicineEditor');
  const { errors } = useEditorForm();
  const navigation = useEditorNavigation();
  const message = find(errors, (_, field) => isFieldInSection(field, section));

  return (
    <ErrorAnchor error={message}>
      <ListRow
        icon={SECTION_ICONS[section]}
        title={t(`${section}.title`)}
        value={value}
        description={description}
        onPress={() => navigation.navigate(section)}
      />
      <RowError message={message && t('error.inSection', { message })} />
    </ErrorAnchor>
  );
}
