import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { createStyleHook } from '../../theme/createStyleHook';
import { Touchable } from '../buttons/Touchable';
import { SurfaceContext } from '../cards/Card';
import type { ChoiceProps, ChoiceValue } from '../choices/ChoiceProps';
import { Icon } from '../icons/Icon';
import { useIsTextLarge } from '../layout/useIsTextLarge';
import { ChoiceSheetTrigger } from '../sheets/ChoiceSheetTrigger';
import { Text } from '../text/Text';
import { Field, type FieldProps } from './Field';
import { useFieldBoxStyles } from './useFieldBoxStyles';

type SelectFieldProps<Value> = ChoiceProps<Value> &
  Pick<FieldProps, 'error' | 'style'> & {
    /** Shown while no option is chosen. */
    placeholder?: string;
    sheetFooter?: ReactNode;
  };

/** Shows the chosen option, and opens its own `ChoiceSheet`. */
export function SelectField<Value extends ChoiceValue>({
  error,
  placeholder = '',
  style,
  ...choiceProps
}: SelectFieldProps<Value>): ReactNode {
  const { t } = useTranslation();
  const isOnSurface = useContext(SurfaceContext);
  const boxStyles = useFieldBoxStyles();
  const isTextLarge = useIsTextLarge();
  const styles = useStyles();
  const { label } = choiceProps;

  return (
    <Field label={label} error={error} style={style}>
      <ChoiceSheetTrigger {...choiceProps}>
        {({ valueLabel, isOpen, openSheet }) => (
          <Touchable
            aria-label={t('labelWithValue', { label, value: valueLabel || placeholder })}
            aria-expanded={isOpen}
            onPress={openSheet}
            style={[
              boxStyles.box,
              isTextLarge && styles.narrowPadding,
              isOnSurface && boxStyles.onSurface,
              Boolean(error) && boxStyles.invalid,
            ]}
          >
            <Text color={valueLabel ? 'textPrimary' : 'textSecondary'} style={styles.value}>
              {valueLabel || placeholder}
            </Text>
            <Icon icon={ChevronDown} color="iconMuted" size={20} />
          </Touchable>
        )}
      </ChoiceSheetTrigger>
    </Field>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  narrowPadding: { gap: 0, paddingEnd: spacing.sm },
  value: { flexGrow: 1, paddingVertical: spacing.sm },
}));
