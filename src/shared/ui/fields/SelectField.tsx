import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createStyleHook } from '../../theme/createStyleHook';
import { Touchable } from '../buttons/Touchable';
import { SurfaceContext } from '../cards/SurfaceContext';
import type { ChoiceProps, ChoiceValue } from '../choices/ChoiceProps';
import { Icon } from '../icons/Icon';
import { ChoiceSheet } from '../sheets/ChoiceSheet';
import { Text } from '../text/Text';
import { Field, type FieldProps } from './Field';
import { useFieldBoxStyles } from './useFieldBoxStyles';

type SelectFieldProps<Value> = ChoiceProps<Value> & Pick<FieldProps, 'error' | 'style'>;

/** Shows the chosen option, and opens its own `ChoiceSheet`. */
export function SelectField<Value extends ChoiceValue>({
  label,
  options,
  value,
  onChange,
  error,
  style,
}: SelectFieldProps<Value>): ReactNode {
  const { t } = useTranslation();
  const isOnSurface = useContext(SurfaceContext);
  const boxStyles = useFieldBoxStyles();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = options.find(option => option.value === value)?.label ?? '';

  return (
    <Field label={label} error={error} style={style}>
      <Touchable
        aria-label={t('labelWithValue', { label, value: valueLabel })}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(true)}
        style={[
          boxStyles.box,
          isOnSurface && boxStyles.onSurface,
          Boolean(error) && boxStyles.invalid,
        ]}
      >
        <Text style={styles.value}>{valueLabel}</Text>
        <Icon icon={ChevronDown} color="iconMuted" size={20} />
      </Touchable>
      <ChoiceSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  value: { flexGrow: 1, paddingVertical: spacing.sm },
}));
