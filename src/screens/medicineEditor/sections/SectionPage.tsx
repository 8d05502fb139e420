import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../shared/ui/buttons/Button';
import { useEditorForm } from '../form/editorForm';
import { EditorPage } from '../form/EditorPage';
import { type EditorSection, useEditorNavigation } from '../form/editorSections';

interface SectionPageProps {
  section: EditorSection;
  children: ReactNode;
}

/** Done returns to the main page once the section is valid. Back returns at any time. */
export function SectionPage({ section, children }: SectionPageProps): ReactNode {
  const { t } = useTranslation(['medicineEditor', 'common']);
  const { validateSection } = useEditorForm();
  const navigation = useEditorNavigation();

  function closeIfValid(): void {
    if (validateSection(section)) {
      // Unlike goBack, this cannot leave the editor on a double tap.
      navigation.popTo('main');
    }
  }

  return (
    <EditorPage
      title={t(`${section}.title`)}
      footer={<Button label={t('common:done')} onPress={closeIfValid} />}
    >
      {children}
    </EditorPage>
  );
}
