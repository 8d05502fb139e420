import Bell from 'lucide-react-native/icons/bell';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { saveMedicine } from '../../commands/medicines/saveMedicine';
import { useCommand } from '../../commands/useCommand';
import {
  countRemovedDoses,
  describeSavePlan,
  getSaveTitle,
} from '../../features/doses/saving/describeSavePlan';
import { useSavePlan } from '../../features/doses/saving/medicineSave';
import type { SaveKind } from '../../features/doses/saving/saveIntent';
import {
  getSavedVersion,
  NO_CHOICES,
  type SaveChoices,
  type SavePlan,
} from '../../features/doses/saving/savePlan';
import type { Medicine, MedicineDraft } from '../../features/medicines/medicine';
import type { RegimenVersion } from '../../features/medicines/regimen/regimen';
import { getVersionOnDate } from '../../features/medicines/regimen/regimenHistory';
import { useLocalization } from '../../shared/i18n/localization';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { addDays } from '../../shared/time/localDate';
import { useToday } from '../../shared/time/useClock';
import { Notice } from '../../shared/ui/feedback/Notice';
import { Icon } from '../../shared/ui/icons/Icon';
import { useIsTextLarge } from '../../shared/ui/layout/useIsTextLarge';
import { ConfirmSheet } from '../../shared/ui/sheets/ConfirmSheet';
import { Text } from '../../shared/ui/text/Text';
import { RegimenComparison } from './RegimenComparison';
import { ResumeDateRow } from './ResumeDateRow';
import { SaveQuestions } from './SaveQuestions';
import { StartChips } from './StartChips';

interface RegimenChangeSheetProps {
  /** A valid draft of a saved medicine. */
  draft: MedicineDraft;
  /** Preselects tomorrow, or the earliest possible date after it, instead of now. */
  startsLater?: boolean;
  onClose: () => void;
  onSaved: () => void;
}

const SAVE_LABEL_KEYS = {
  immediate: 'save.change',
  change: 'save.change',
  end: 'save.change',
  postpone: 'save.change',
  pause: 'save.pause',
  resume: 'save.resume',
} as const satisfies Record<SaveKind, string>;

/** The version that the draft's regimen follows, or that it corrects. */
function getPreviousVersion(plan: SavePlan, previous: Medicine): RegimenVersion {
  return plan.startDate === null || plan.changeDate <= plan.time.today
    ? getVersionOnDate(previous, plan.time.today)
    : getVersionOnDate(plan.medicine, addDays(plan.changeDate, -1));
}

/** The saved version or, if that holds only the rest of a resumed course, the one before it. */
function getComparedVersion(plan: SavePlan): RegimenVersion {
  const { versions } = plan.medicine;
  const version = getSavedVersion(plan);
  const isResumption = plan.resumeOptions?.some(option => option.version.id === version.id);
  return isResumption ? (versions[versions.indexOf(version) - 1] ?? version) : version;
}

/** Asks when a change, a pause or a resumption starts, shows what it will do, and saves it. */
export function RegimenChangeSheet({
  draft,
  startsLater = false,
  onClose,
  onSaved,
}: RegimenChangeSheetProps): ReactNode {
  const { t } = useTranslation(['regimenChange', 'common']);
  const localization = useLocalization();
  const isTextLarge = useIsTextLarge();
  const styles = useStyles();
  const saveDraft = useCommand(saveMedicine);
  const tomorrow = addDays(useToday(), 1);
  const [choices, setChoices] = useState(
    startsLater ? { ...NO_CHOICES, start: { localDate: tomorrow } } : NO_CHOICES,
  );
  const plan = useSavePlan(draft, choices);

  // The answers in `choices` concern particular doses, so new `dates` reset them.
  function changeDates(dates: Pick<SaveChoices, 'start' | 'resumeDate'>): void {
    setChoices({ ...NO_CHOICES, ...dates });
  }

  async function saveChange(): Promise<void> {
    if ((await saveDraft(draft, choices)).isSuccess) {
      onSaved();
    }
  }

  if (!plan?.previous) {
    return null;
  }
  const { today } = plan.time;
  const title = getSaveTitle(plan, localization);
  const removedDoseCount = countRemovedDoses(plan);
  const saveLabel = t(plan.isComplete ? SAVE_LABEL_KEYS[plan.kind] : 'save.incomplete');
  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={title}
      actions={[{ label: saveLabel, isDisabled: !plan.isComplete, onPress: saveChange }]}
      cancelLabel={t('common:discardChanges.keepEditing')}
    >
      <RegimenComparison
        previous={getPreviousVersion(plan, plan.previous)}
        next={getComparedVersion(plan)}
        startsNow={plan.changeDate <= today}
      />
      {plan.dateBounds && (
        <StartChips
          label={title}
          startDate={plan.startDate}
          bounds={plan.dateBounds}
          today={today}
          onChange={start => changeDates({ start, resumeDate: choices.resumeDate })}
        />
      )}
      {plan.kind === 'pause' && (
        <View style={styles.inset}>
          <ResumeDateRow
            value={plan.resumeDate}
            minimumDate={addDays(plan.startDate ?? today, 1)}
            onChange={resumeDate => changeDates({ start: choices.start, resumeDate })}
          />
        </View>
      )}
      <SaveQuestions
        plan={plan}
        choices={choices}
        onChange={answer => setChoices({ ...choices, ...answer })}
      />
      {removedDoseCount > 0 && (
        <Notice
          tone="warning"
          icon={Trash}
          message={t('removedDoses', { count: removedDoseCount })}
        />
      )}
      <View aria-live="polite" style={[styles.summary, styles.inset]}>
        {!isTextLarge && <Icon icon={Bell} color="accent" size={20} />}
        <View style={[styles.sentences, isTextLarge && styles.largeSentences]}>
          {describeSavePlan(plan, localization).map(sentence => (
            <Text key={sentence} variant="detail">
              {sentence}
            </Text>
          ))}
        </View>
      </View>
    </ConfirmSheet>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  inset: { paddingHorizontal: spacing.xs },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  sentences: { flex: 1, gap: spacing.xs },
  largeSentences: { gap: spacing.lg },
}));
