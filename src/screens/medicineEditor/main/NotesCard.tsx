import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  hasNoteSentence,
  toggleNoteSentence,
} from '../../../features/medicines/editor/editorChanges';
import { Card } from '../../../shared/ui/cards/Card';
import { Chip } from '../../../shared/ui/choices/Chip';
import { ChipGrid } from '../../../shared/ui/choices/ChipGrid';
import { TextField } from '../../../shared/ui/fields/TextField';
import { useEditorForm } from '../form/editorForm';

const NOTE_PRESETS = [
  { key: 'withFood', oppositeKey: 'emptyStomach' },
  { key: 'emptyStomach', oppositeKey: 'withFood' },
  { key: 'atBedtime', oppositeKey: undefined },
] as const;

export function NotesCard(): ReactNode {
  const { t } = useTranslation('medicineEditor');
  const { values, errors, changeText } = useEditorForm();

  return (
    <Card>
      <TextField
        multiline
        label={t('notes')}
        placeholder={t('notesPlaceholder')}
        value={values.notes}
        onChangeText={text => changeText('notes', text)}
        error={errors.notes}
      />
      <ChipGrid role="group" label={t('notePresets')} columnCount={4}>
        {NOTE_PRESETS.map(({ key, oppositeKey }) => {
          const sentence = t(`notePreset.${key}`);
          const oppositeSentence = oppositeKey && t(`notePreset.${oppositeKey}`);
          return (
            <Chip
              key={key}
              role="checkbox"
              isInGrid
              label={sentence}
              isSelected={hasNoteSentence(values.notes, sentence)}
              onPress={() =>
                changeText('notes', toggleNoteSentence(values.notes, sentence, oppositeSentence))
              }
            />
          );
        })}
      </ChipGrid>
      <TextField
        label={t('purpose')}
        placeholder={t('purposePlaceholder')}
        value={values.purpose}
        onChangeText={text => changeText('purpose', text)}
        error={errors.purpose}
        autoCapitalize="none"
        enterKeyHint="done"
      />
    </Card>
  );
}
