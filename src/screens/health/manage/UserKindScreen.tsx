import { useFormik } from 'formik';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { v4 as createUuid } from 'uuid';

import { deleteUserKind, saveUserKind } from '../../../commands/readings/changeReadingKinds';
import { useCommand } from '../../../commands/useCommand';
import { formatKindUnit } from '../../../features/readings/formatReading';
import { useReadingKinds, type UserKind } from '../../../features/readings/kinds/kindRepository';
import { formatLabel } from '../../../features/readings/kinds/label';
import {
  findKindNameError,
  MAX_KIND_NAME_LENGTH,
  MAX_KIND_UNIT_LENGTH,
} from '../../../features/readings/kinds/userKindName';
import { useHasReadingOfKind } from '../../../features/readings/readingRepository';
import { useLocalization } from '../../../shared/i18n/localization';
import type { RootScreenProps } from '../../../shared/navigation/routes';
import { Button } from '../../../shared/ui/buttons/Button';
import { IconButton } from '../../../shared/ui/buttons/IconButton';
import { Card } from '../../../shared/ui/cards/Card';
import { TextField } from '../../../shared/ui/fields/TextField';
import { FormScreen } from '../../../shared/ui/layout/FormScreen';
import { DiscardChangesGuard } from '../../../shared/ui/navigation/DiscardChangesGuard';
import { ConfirmSheet } from '../../../shared/ui/sheets/ConfirmSheet';

/** Adds or renames a symptom or a custom kind. One without readings can also be deleted. */
export function UserKindScreen({ route }: RootScreenProps<'UserKind'>): ReactNode {
  const { type, kindId } = route.params;
  const localization = useLocalization();
  const { t } = localization;
  const kinds = useReadingKinds();
  const runSave = useCommand(saveUserKind);
  const runDelete = useCommand(deleteUserKind);
  const unitInputRef = useRef<TextInput>(null);
  const [isFinished, setIsFinished] = useState(false);
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  const [initialValues] = useState((): UserKind => {
    const kind = kinds.find(({ id }) => id === kindId);
    return kind
      ? {
          id: kind.id,
          type,
          name: formatLabel(kind.name, localization),
          unit: formatKindUnit(kind, localization),
        }
      : { id: createUuid(), type, name: '', unit: '' };
  });
  const hasReadings = useHasReadingOfKind(initialValues.id);
  const { values, errors, dirty, submitCount, handleChange, submitForm } = useFormik({
    initialValues,
    validate(kind) {
      const name = findKindNameError(kind, kinds, localization);
      return name === undefined ? {} : { name };
    },
    onSubmit: async kind => setIsFinished((await runSave(kind)).isSuccess),
  });
  const isNew = kindId === undefined;
  const hasUnit = type === 'custom';

  return (
    <FormScreen
      title={isNew ? t(`readings:userKind.${type}.add`) : initialValues.name}
      action={
        !isNew &&
        !hasReadings && (
          <IconButton
            icon={Trash}
            color="danger"
            accessibilityLabel={t('common:remove', { label: initialValues.name })}
            isDisabled={isFinished}
            onPress={() => setIsDeleteSheetOpen(true)}
          />
        )
      }
      footer={
        <Button label={t('readings:manage.save')} isDisabled={isFinished} onPress={submitForm} />
      }
    >
      <Card>
        <TextField
          label={t('readings:userKind.name')}
          placeholder={t(`readings:userKind.${type}.example`)}
          hint={hasUnit ? undefined : t('readings:userKind.symptom.description')}
          autoFocus={isNew}
          maxLength={MAX_KIND_NAME_LENGTH}
          enterKeyHint={hasUnit ? 'next' : 'done'}
          submitBehavior={hasUnit ? 'submit' : 'blurAndSubmit'}
          value={values.name}
          error={submitCount > 0 ? errors.name : undefined}
          onChangeText={handleChange('name')}
          onSubmitEditing={() => unitInputRef.current?.focus()}
        />
        {hasUnit && (
          <TextField
            ref={unitInputRef}
            label={t('readings:userKind.unit')}
            placeholder={t('readings:userKind.unitExample')}
            hint={hasReadings ? t('readings:userKind.unitHint') : undefined}
            autoCapitalize="none"
            autoCorrect={false}
            maxLength={MAX_KIND_UNIT_LENGTH}
            enterKeyHint="done"
            value={values.unit}
            onChangeText={handleChange('unit')}
          />
        )}
      </Card>
      <ConfirmSheet
        isOpen={isDeleteSheetOpen}
        onClose={() => setIsDeleteSheetOpen(false)}
        title={t('readings:userKind.deleteTitle', { name: initialValues.name })}
        message={t('readings:userKind.deleteMessage')}
        actions={[
          {
            label: t('common:delete'),
            variant: 'danger',
            onPress: async () => setIsFinished((await runDelete(initialValues.id)).isSuccess),
          },
        ]}
      />
      <DiscardChangesGuard hasChanges={dirty} isFinished={isFinished} />
    </FormScreen>
  );
}
