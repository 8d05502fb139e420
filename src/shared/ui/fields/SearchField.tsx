import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../buttons/IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  /** Shown as the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

/** Takes the focus when it appears. */
export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();

  return (
    <TextField
      role="searchbox"
      label={label}
      isLabelHidden
      placeholder={label}
      icon={Search}
      value={value}
      onChangeText={onChangeText}
      autoFocus
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      control={
        value !== '' && (
          <IconButton
            icon={X}
            color="textSecondary"
            accessibilityLabel={t('clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
