import upperFirst from 'lodash/upperFirst';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describePlannedDose, formatGap } from '../../features/doses/saving/describeSavePlan';
import type { SaveChoices, SavePlan } from '../../features/doses/saving/savePlan';
import { useLocalization } from '../../shared/i18n/localization';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { RadioList } from '../../shared/ui/choices/RadioList';
import { Notice } from '../../shared/ui/feedback/Notice';
import { ResumeQuestion } from './ResumeQuestion';

interface SaveQuestionsProps {
  plan: SavePlan;
  choices: SaveChoices;
  onChange: (changes: Partial<SaveChoices>) => void;
}

const FIRST_DOSE_CHOICES = ['first', 'following'] as const;

/** The questions that only the user can answer. No answer is preselected. */
export function SaveQuestions({ plan, choices, onChange }: SaveQuestionsProps): ReactNode {
  const { t } = useTranslation('regimenChange');
  const localization = useLocalization();
  const styles = useStyles();
  const { firstDoseQuestion, resumeOptions } = plan;

  return (
    <>
      {resumeOptions && (
        <ResumeQuestion
          showsResumeDate={plan.kind === 'change' || plan.kind === 'end'}
          options={resumeOptions}

          value={choices.resumeOptionIndex}
          onChange={resumeOptionIndex => onChange({ resumeOptionIndex })}
        />
      )}
      {firstDoseQuestion && (
        <View>
          <Notice
            tone="warning"
            icon={TriangleAlert}
            title={t('firstDose.question')}
            message={t('firstDose.message', {
              gap: formatGap(firstDoseQuestion.gapMs, localization),
              usualGap: formatGap(firstDoseQuestion.usualGapMs, localization),
            })}
          />
          <View style={styles.question}>
            <RadioList
              label={t('firstDose.question')}
              options={FIRST_DOSE_CHOICES.map(choice => ({
                value: choice,
                label: upperFirst(
                  describePlannedDose(firstDoseQuestion[choice], plan, localization),
                ),
              }))}
              value={choices.firstDose}
              onChange={firstDose => onChange({ firstDose })}
            />
          </View>
        </View>
      )}
    </>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  question: { paddingHorizontal: spacing.xs },
}));
