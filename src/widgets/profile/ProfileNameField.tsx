import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '../../shared/ui/fields/TextField';
import type { ProfileForm } from './useProfileForm';

interface ProfileNameFieldProps extends Pick<TextFieldProps, 'style'> {
  form: ProfileForm;
}

export function ProfileNameField({ form, style }: ProfileNameFieldProps): ReactNode {
  const { t } = useTranslation('profile');

  return (
    <TextField
      label={t('name.label')}
      value={form.values.name}
      error={form.submitCount > 0 ? form.errors.name : undefined}
      onChangeText={name => void form.setFieldValue('name', name)}
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      enterKeyHint="done"
      style={style}
    />
  );
}
