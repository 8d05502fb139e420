import isEmpty from 'lodash/isEmpty';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { readEditorData } from '../../features/readings/form/readEditorData';
import { MAX_NOTE_LENGTH, READING_CATEGORIES } from '../../features/readings/reading';
import { useDatabase } from '../../shared/database/DatabaseContext';
import type { RootScreenProps } from '../../shared/navigation/routes';
import { Button } from '../../shared/ui/buttons/Button';
import { IconButton } from '../../shared/ui/buttons/IconButton';
import { Card } from '../../shared/ui/cards/Card';
import { ChoiceChips } from '../../shared/ui/choices/ChoiceChips';
import { TextField } from '../../shared/ui/fields/TextField';
import { FormScreen } from '../../shared/ui/layout/FormScreen';
import type { ScreenScrollViewRef } from '../../shared/ui/layout/ScreenScrollView';
import { DiscardChangesGuard } from '../../shared/ui/navigation/DiscardChangesGuard';
import { useCategoryOptions } from '../../widgets/readings/useCategoryOptions';
import { useDeleteReading } from '../../widgets/readings/useDeleteReading';
import { CategoryFields } from './CategoryFields';
import { DateTimeCard } from './DateTimeCard';
import { LatestReadingNote } from './LatestReadingNote';
import { useReadingForm } from './useReadingForm';

export function ReadingEditorScreen({
  route: { params },
}: RootScreenProps<'ReadingEditor'>): ReactNode {
  const { t } = useTranslation('readings');
  const database = useDatabase();
  const categoryOptions = useCategoryOptions();
  const scrollRef = useRef<ScreenScrollViewRef>(null);
  const deleteWithUndo = useDeleteReading();
  const [isFinished, setIsFinished] = useState(false);
  // Read once, so that the screen does not change while it closes after a save or a deletion.
  const [editorData] = useState(() => readEditorData(database, params?.readingId));
  const { original, lastCategory, latestReadings } = editorData;
  const requestedCategory = READING_CATEGORIES.find(name => name === params?.category);
  const form = useReadingForm(editorData, requestedCategory ?? lastCategory, () =>
    setIsFinished(true),
  );
  const { category } = form.values;
  const isNew = original === null;
  const latestReading = latestReadings[category];

  async function handleSave(): Promise<void> {
    const { dateTime: dateTimeError, ...valueErrors } = await form.submitForm();
    if (!isEmpty(valueErrors)) {
      scrollRef.current?.scrollTo({ y: 0 });
    } else if (dateTimeError) {
      scrollRef.current?.scrollToEnd();
    }
  }

  return (
    <FormScreen
      scrollRef={scrollRef}
      title={isNew ? t('editor.newTitle') : t(`category.${category}`)}
      action={
        !isNew && (
          <IconButton
            icon={Trash}
            color="danger"
            accessibilityLabel={t('editor.delete')}
            isDisabled={isFinished}
            onPress={async () => setIsFinished(await deleteWithUndo(original))}
          />
        )
      }
      toolbar={
        isNew && (
          <ChoiceChips
            label={t('categoryLabel')}
            options={categoryOptions}
            value={category}
            onChange={form.changeCategory}
          />
        )
      }
      footer={<Button label={t('editor.save')} isDisabled={isFinished} onPress={handleSave} />}
    >
      <Card>
        <CategoryFields form={form} autoFocus={isNew} />
        {isNew && latestReading && <LatestReadingNote reading={latestReading} />}
      </Card>
      {category !== 'sleep' && <DateTimeCard form={form} />}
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
