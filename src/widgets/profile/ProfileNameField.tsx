import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { TextField, type TextFieldProps } from '../../shared/ui/fields/TextField';
import type { ProfileForm } from './useProfileForm';

interface ProfileNameFieldProps extends Pick<TextFieldProps, 'style'> {
  form: ProfileForm;
}

export function ProfileNameField({ form, style }: ProfileNameFieldProps): ReactNode {
  const { t } = useTranslation('profile');
  const inputRef = useRef<TextInput>(null);
  const error = form.submitCount > 0 ? form.errors.name : undefined;

  // Focusing after each rejected submit scrolls the error into view.
  useEffect(() => {
    if (error) {
      inputRef.current?.focus();
    }
  }, [error, form.submitCount]);

  return (
    <TextField
      ref={inputRef}
      label={t('name.label')}
      value={form.values.name}
      error={error}
      onChangeText={name => void form.setFieldValue('name', name)}
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      enterKeyHint="done"
      style={style}
    />
  );
}
