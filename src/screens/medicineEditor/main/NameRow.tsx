import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { changeFormOrStrength } from '../../../features/medicines/editor/unitChanges';
import { createStyleHook } from '../../../shared/theme/createStyleHook';
import { TextField } from '../../../shared/ui/fields/TextField';
import { useIsTextLarge } from '../../../shared/ui/layout/useIsTextLarge';
import { useEditorForm } from '../form/editorForm';
import { useFieldFocus } from '../form/EditorPage';
import { AppearanceButton } from './AppearanceButton';

const INLINE_STRENGTH_WIDTH = 114;

/** The gutters, the card's and the name field's padding, the badge and two gaps. */
const FIXED_WIDTH = 152;
const AVERAGE_LETTER_WIDTH = 8.2;
const MIN_VISIBLE_NAME_LENGTH = 11;
const MAX_INLINE_STRENGTH_LENGTH = 8;

export function NameRow(): ReactNode {
  const { t } = useTranslation('medicineEditor');
  const { saved, values, errors, changeText, changeValues } = useEditorForm();
  const { focusInput } = useFieldFocus();
  const { width, fontScale } = useWindowDimensions();
  const isTextLarge = useIsTextLarge();
  const styles = useStyles();
  const visibleNameLength =
    ((width - FIXED_WIDTH) / fontScale - INLINE_STRENGTH_WIDTH) / AVERAGE_LETTER_WIDTH;
  const isStrengthInline =
    visibleNameLength >= Math.max(values.name.length, MIN_VISIBLE_NAME_LENGTH) &&
    values.strength.length <= MAX_INLINE_STRENGTH_LENGTH;

  // `strength` is optional, so Next moves from both fields to the dose.
  const hasDoseInput = values.amountKind === 'fixed';
  const inputProps = {
    autoCorrect: false,
    autoComplete: 'off',
    enterKeyHint: hasDoseInput ? 'next' : 'done',
    submitBehavior: hasDoseInput ? 'submit' : 'blurAndSubmit',
    onSubmitEditing: () => focusInput('doseAmount'),
  } as const;

  return (
    <View style={styles.row}>
      <View style={!isTextLarge && styles.inlineBadge}>
        <AppearanceButton />
      </View>
      <TextField
        {...inputProps}
        label={t('name')}
        value={values.name}
        onChangeText={text => changeText('name', text)}
        error={errors.name}
        autoFocus={saved === null}
        style={isTextLarge ? styles.fullWidth : styles.inlineName}
      />
      <TextField
        {...inputProps}
        label={t('strength')}
        placeholder={t('optional')}
        value={values.strength}
        onChangeText={strength => changeValues(changeFormOrStrength(values, { strength }))}
        error={errors.strength}
        autoCapitalize="none"
        style={isStrengthInline ? { width: INLINE_STRENGTH_WIDTH * fontScale } : styles.fullWidth}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.md },
  inlineBadge: { marginTop: spacing.xxl },
  inlineName: { flexGrow: 1, flexBasis: '40%' },
  fullWidth: { width: '100%' },
}));
