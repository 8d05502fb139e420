import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { StepOption } from '../../features/doses/saving/savePlan';
import type { DoseUnit } from '../../features/medicines/dose';
import { describeSteps } from '../../features/medicines/schedule/describeSchedule';
import { useLocalization } from '../../shared/i18n/localization';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { RadioList } from '../../shared/ui/choices/RadioList';
import { Text } from '../../shared/ui/text/Text';

interface StepQuestionProps {
  title: string;
  options: StepOption[];
  doseUnit: DoseUnit;
  /** An index into `options`, or `null` until the user answers. */
  value: number | null;
  onChange: (stepIndex: number) => void;
}

/** Asks with which step a taper continues after a pause. */
export function StepQuestion({
  title,
  options,
  doseUnit,
  value,
  onChange,
}: StepQuestionProps): ReactNode {
  const localization = useLocalization();
  const styles = useStyles();

  return (
    <View>
      <Text variant="bodyStrong" style={styles.title}>
        {title}
      </Text>
      <RadioList
        label={title}
        options={options.map(({ steps, isInterrupted }, index) => ({
          value: index,
          label: describeSteps(steps.slice(0, 1), doseUnit, localization),
          description: isInterrupted ? localization.t('regimenChange:pausedStep') : undefined,
        }))}
        value={value}
        onChange={onChange}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  title: { paddingHorizontal: spacing.xs },
}));
