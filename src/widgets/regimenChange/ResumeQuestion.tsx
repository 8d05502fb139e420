import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatPlanDate } from '../../features/doses/saving/describeSavePlan';
import type { ResumeOption } from '../../features/doses/saving/savePlan';
import { describeSteps } from '../../features/medicines/schedule/describeSchedule';
import { type Localization, useLocalization } from '../../shared/i18n/localization';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import type { LocalDate } from '../../shared/time/localDate';
import { useToday } from '../../shared/time/useClock';
import { RadioList } from '../../shared/ui/choices/RadioList';
import { Text } from '../../shared/ui/text/Text';

interface ResumeQuestionProps {
  /** Names the medicine in the title, where the question is one of several. */
  medicineName?: string;
  /** Names the first date after the pause, where nothing else on the screen does. */
  showsResumeDate?: boolean;
  options: ResumeOption[];
  /** An index into `options`, or `null` until the user answers. */
  value: number | null;
  onChange: (optionIndex: number) => void;
}

function describeOption(
  option: ResumeOption,
  today: LocalDate,
  localization: Localization,
): { label: string; description?: string } {
  const { t } = localization;
  if (option.kind === 'step') {
    return {
      label: describeSteps([option.step], option.version.doseUnit, localization),
      description: option.isInterruptionPoint ? t('regimenChange:pausedStep') : undefined,
    };
  }
  const label = t(`regimenChange:${option.isInterruptionPoint ? 'extendCourse' : 'keepCourseEnd'}`);
  if (option.lastDate === null) {
    return { label, description: t('regimenChange:noDoseLeft') };
  }
  const description = t('regimenChange:dosesUntil', {
    doses: t('medicineList:progress.dosesLeft', { count: option.doseCount }),
    date: formatPlanDate(option.lastDate, today, localization),
  });
  return { label, description };
}

/** Asks how a taper or a counted course continues after a pause. */
export function ResumeQuestion({
  medicineName,
  showsResumeDate = false,
  options,
  value,
  onChange,
}: ResumeQuestionProps): ReactNode {
  const localization = useLocalization();
  const today = useToday();
  const styles = useStyles();
  const resumeDate = options[0]?.version.effectiveDate;
  const titleKey = options[0]?.kind === 'step' ? 'stepQuestion' : 'countQuestion';
  const title =
    medicineName === undefined
      ? localization.t(`regimenChange:${titleKey}`)
      : localization.t(`pauses:${titleKey}`, { name: medicineName });

  return (
    <View>
      <Text variant="bodyStrong" style={styles.inset}>
        {title}
      </Text>
      {showsResumeDate && resumeDate !== undefined && (
        <Text variant="detail" color="textSecondary" style={styles.inset}>
          {localization.t('regimenChange:firstDayAfterPause', {
            date: formatPlanDate(resumeDate, today, localization),
          })}
        </Text>
      )}
      <RadioList
        label={title}
        options={options.map((option, index) => ({
          value: index,
          ...describeOption(option, today, localization),
        }))}
        value={value}
        onChange={onChange}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  inset: { paddingHorizontal: spacing.xs },
}));
