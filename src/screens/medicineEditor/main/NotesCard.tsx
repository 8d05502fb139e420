import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../shared/ui/cards/Card';
import { TextField } from '../../../shared/ui/fields/TextField';
import { useEditorForm } from '../form/EditorFormContext';
import { ErrorAnchor } from '../form/ErrorAnchor';

export function NotesCard(): ReactNode {
  const { t } = useTranslation('medicineEditor');
  const { values, errors, changeText } = useEditorForm();
  return (
    <Card>
      <ErrorAnchor error={errors.notes}>
        <TextField
          multiline
          label={t('notes')}
          placeholder={t('notesPlaceholder')}
          value={values.notes}
          onChangeText={text => changeText('notes', text)}
          error={errors.notes}
        />
      </ErrorAnchor>
    </Card>
  );
}
