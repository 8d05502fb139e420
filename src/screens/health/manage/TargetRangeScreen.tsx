import isEqual from 'lodash/isEqual';
import { type ReactNode, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { saveTargetRanges } from '../../../commands/readings/changeReadingKinds';
import { useCommand } from '../../../commands/useCommand';
import { formatThresholdsName } from '../../../features/readings/describeThresholds';
import { formatNameWithUnit } from '../../../features/readings/formatReading';
import { listDefaultThresholds } from '../../../features/readings/kinds/createReadingKind';
import { useReadingKinds } from '../../../features/readings/kinds/kindRepository';
import { formatLabel } from '../../../features/readings/kinds/label';
import { getKind } from '../../../features/readings/kinds/readingKind';
import {
  BOUND_NAMES,
  createRangeInputs,
  parseRangeInput,
  type RangeInput,
} from '../../../features/readings/kinds/targetRangeForm';
import { isTypedAsInteger } from '../../../features/readings/readingSchema';
import { useLocalization } from '../../../shared/i18n/localization';
import type { RootScreenProps } from '../../../shared/navigation/routes';
import { createStyleHook } from '../../../shared/theme/createStyleHook';
import { Button } from '../../../shared/ui/buttons/Button';
import { Card } from '../../../shared/ui/cards/Card';
import { FieldError } from '../../../shared/ui/fields/FieldError';
import { TextField } from '../../../shared/ui/fields/TextField';
import { FormScreen } from '../../../shared/ui/layout/FormScreen';
import { WrappingRow } from '../../../shared/ui/layout/WrappingRow';
import { DiscardChangesGuard } from '../../../shared/ui/navigation/DiscardChangesGuard';
import { Text } from '../../../shared/ui/text/Text';

export function TargetRangeScreen({ route }: RootScreenProps<'TargetRange'>): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const kind = getKind(useReadingKinds(), route.params.kindId);
  const runSave = useCommand(saveTargetRanges);
  const textInputsRef = useRef<(TextInput | null)[]>([]);
  const styles = useStyles();
  const savedInputs = createRangeInputs(kind, kind.thresholds, localization);
  const defaultInputs = createRangeInputs(kind, listDefaultThresholds(kind.type), localization);
  const [inputs, setInputs] = useState(savedInputs);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isFinished, setIsFinished] = useState(false);
  const results = inputs.map(input => parseRangeInput(kind, input, localization));

  async function submitForm(): Promise<void> {
    setHasSubmitted(true);
    if (results.some(({ error }) => error !== undefined)) {
      return;
    }
    const ranges = results.flatMap(({ range }) => range ?? []);
    setIsFinished((await runSave(kind.id, ranges)).isSuccess);
  }

  function changeTexts(rangeIndex: number, changes: Partial<RangeInput['texts']>): void {
    setInputs(previous =>
      previous.map((input, index) =>
        index === rangeIndex ? { ...input, texts: { ...input.texts, ...changes } } : input,
      ),
    );
  }

  function renderRange({ field, context, texts }: RangeInput, rangeIndex: number): ReactNode {
    const name = formatThresholdsName(field, context, localization);
    const title = formatNameWithUnit({ text: name }, field.unit, localization);
    const error = hasSubmitted ? results[rangeIndex]?.error : undefined;
    return (
      <Card key={name}>
        <Text role="heading" variant="bodyStrong" style={styles.text}>
          {title}
        </Text>
        <WrappingRow>
          {BOUND_NAMES.map((boundName, boundIndex) => {
            const inputIndex = rangeIndex * BOUND_NAMES.length + boundIndex;
            const isLast = inputIndex === inputs.length * BOUND_NAMES.length - 1;
            const label = t(`readings:target.${boundName}`);
            return (
              <TextField
                key={boundName}
                ref={textInput => {
                  textInputsRef.current[inputIndex] = textInput;
                }}
                label={label}
                accessibilityLabel={t('common:labelWithValue', { label: title, value: label })}
                placeholder={t('readings:target.noLimit')}
                inputMode={isTypedAsInteger(field) ? 'numeric' : 'decimal'}
                enterKeyHint={isLast ? 'done' : 'next'}
                submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
                value={texts[boundName]}
                isInvalid={error !== undefined}
                onChangeText={text => changeTexts(rangeIndex, { [boundName]: text })}
                onSubmitEditing={() => textInputsRef.current[inputIndex + 1]?.focus()}
              />
            );
          })}
        </WrappingRow>
        <FieldError message={error} />
      </Card>
    );
  }

  return (
    <FormScreen
      title={t('readings:target.title', { kind: formatLabel(kind.name, localization) })}
      footer={
        <Button label={t('readings:manage.save')} isDisabled={isFinished} onPress={submitForm} />
      }
    >
      {inputs.map(renderRange)}
      <Text variant="detail" color="textSecondary" style={styles.text}>
        {t('readings:target.explanation')}
      </Text>
      {!isEqual(inputs, defaultInputs) && (
        <Button
          variant="text"
          label={t('readings:target.reset')}
          onPress={() => setInputs(defaultInputs)}
        />
      )}
      <DiscardChangesGuard hasChanges={!isEqual(inputs, savedInputs)} isFinished={isFinished} />
    </FormScreen>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  text: { paddingHorizontal: spacing.md },
}));
