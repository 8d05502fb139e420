import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { hasVaryingAmounts } from '../../../features/medicines/editor/editorValues';
import { createStyleHook } from '../../../shared/theme/createStyleHook';
import { TextField } from '../../../shared/ui/fields/TextField';
import { useIsTextLarge } from '../../../shared/ui/layout/useIsTextLarge';
import { useEditorForm } from '../form/EditorFormContext';
import { ErrorAnchor } from '../form/ErrorAnchor';
import { useFieldRegistry } from '../form/fieldRegistry';
import { AppearanceButton } from './AppearanceButton';

export function NameRow(): ReactNode {
  const { t } = useTranslation('medicineEditor');
  const { saved, values, errors, changeText } = useEditorForm();
  const { focusInput } = useFieldRegistry();
  const isTextLarge = useIsTextLarge();
  const styles = useStyles();
  const hasDoseInput = !hasVaryingAmounts(values);

  return (
    <View style={[styles.container, !isTextLarge && styles.inline]}>
      <View style={[styles.shape, !isTextLarge && styles.inlineShape]}>
        <AppearanceButton />
      </View>
      <ErrorAnchor error={errors.name} style={!isTextLarge && styles.inlineField}>
        <TextField
          label={t('name')}
          value={values.name}
          onChangeText={text => changeText('name', text)}
          error={errors.name}
          autoFocus={saved === null}
          autoCorrect={false}
          autoComplete="off"
          enterKeyHint={hasDoseInput ? 'next' : 'done'}
          submitBehavior={hasDoseInput ? 'submit' : 'blurAndSubmit'}
          onSubmitEditing={() => focusInput('doseAmount')}
        />
      </ErrorAnchor>
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  container: { gap: spacing.md },
  inline: { flexDirection: 'row' },
  shape: { alignSelf: 'flex-start' },
  inlineShape: { marginTop: spacing.lg },
  inlineField: { flex: 1 },
}));
