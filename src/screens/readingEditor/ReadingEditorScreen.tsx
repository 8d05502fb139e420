import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { readEditorData } from '../../features/readings/form/readEditorData';
import { formatLabel } from '../../features/readings/kinds/label';
import { MAX_NOTE_LENGTH } from '../../features/readings/reading';
import { useDatabase } from '../../shared/database/useDatabaseQuery';
import { useLocalization } from '../../shared/i18n/localization';
import type { RootScreenProps } from '../../shared/navigation/routes';
import { useToday } from '../../shared/time/useClock';
import { Button } from '../../shared/ui/buttons/Button';
import { IconButton } from '../../shared/ui/buttons/IconButton';
import { Card } from '../../shared/ui/cards/Card';
import { ChoiceChips } from '../../shared/ui/choices/ChoiceChips';
import { TextField } from '../../shared/ui/fields/TextField';
import { FormScreen } from '../../shared/ui/layout/FormScreen';
import { DiscardChangesGuard } from '../../shared/ui/navigation/DiscardChangesGuard';
import { useKindOptions } from '../../widgets/readings/choiceOptions';
import { useDeleteReading } from '../../widgets/readings/useDeleteReading';
import { DateTimeCard } from './DateTimeCard';
import { KindFields } from './KindFields';
import { LatestReadingNote } from './LatestReadingNote';
import { useReadingForm } from './useReadingForm';

export function ReadingEditorScreen({
  route: { params },
}: RootScreenProps<'ReadingEditor'>): ReactNode {
  const { t } = useTranslation('readings');
  const localization = useLocalization();
  const database = useDatabase();
  const today = useToday();
  const kindOptions = useKindOptions();
  const deleteWithUndo = useDeleteReading();
  const [isFinished, setIsFinished] = useState(false);
  // Read once, so that the screen does not change while it closes after a save or a deletion.
  const [editorData] = useState(() => readEditorData(database, today, params?.readingId));
  const { original, latestReadings } = editorData;
  const form = useReadingForm(editorData, params?.kindId, () => setIsFinished(true));
  const { kind } = form;
  const isNew = original === null;
  const latestReading = latestReadings[kind.id];

  return (
    <FormScreen
      title={isNew ? t('editor.newTitle') : formatLabel(kind.name, localization)}
      action={
        !isNew && (
          <IconButton
            icon={Trash}
            color="danger"
            accessibilityLabel={t('editor.delete')}
            isDisabled={isFinished}
            onPress={async () => setIsFinished(await deleteWithUndo(original.id))}
          />
        )
      }
      toolbar={
        isNew && (
          <ChoiceChips
            label={t('categoryLabel')}
            options={kindOptions}
            value={kind.id}
            onChange={form.changeKind}
          />
        )
      }
      // A new `kind.id` remounts the button, so that a double tap does not save the next form too.
      footer={
        <Button
          key={kind.id}
          label={t('editor.save')}
          isDisabled={isFinished}
          onPress={form.submitForm}
        />
      }
    >
      <Card>
        <KindFields key={kind.id} form={form} autoFocus={isNew} />
        {isNew && latestReading && <LatestReadingNote kind={kind} reading={latestReading} />}
      </Card>
      {kind.type !== 'sleep' && <DateTimeCard form={form} />}
      <Card>
        <TextField
          label={t('editor.note')}
          placeholder={t('editor.notePlaceholder')}
          maxLength={MAX_NOTE_LENGTH}
          enterKeyHint="done"
          value={form.values.note}
          onChangeText={note => form.changeValues({ note })}
        />
      </Card>
      <DiscardChangesGuard hasChanges={form.hasChanges} isFinished={isFinished} />
    </FormScreen>
  );
}
