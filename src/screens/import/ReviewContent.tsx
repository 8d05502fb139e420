import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactNode } from 'react';

import { describeAssumption } from '../../features/import/describeImport';
import type { ImportChoices, ImportPlan } from '../../features/import/plan/importPlan';
import { useLocalization } from '../../shared/i18n/localization';
import { Notice } from '../../shared/ui/feedback/Notice';
import { ColumnsCard } from './ColumnsCard';
import { KindSummaryCard } from './KindSummaryCard';
import { LeftOutCard } from './LeftOutCard';
import { QuestionCards } from './QuestionCards';

interface ReviewContentProps {
  plan: ImportPlan;
  choices: ImportChoices;
  /** Ignores changes, while the plan is being stored. */
  isDisabled: boolean;
  onChangeChoices: (choices: ImportChoices) => void;
}

/** Memoized, since each progress report renders its parent. */
export const ReviewContent = memo(function ReviewContent({
  plan,
  choices,
  isDisabled,
  onChangeChoices,
}: ReviewContentProps): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const { blocker, assumptions, skippedEntries } = plan;
  const warning = blocker ?? (plan.readings.length === 0 ? 'nothingNew' : null);

  function changeChoices(changes: Partial<ImportChoices>): void {
    if (!isDisabled) {
      onChangeChoices({ ...choices, ...changes });
    }
  }

  return (
    <>
      <QuestionCards plan={plan} choices={choices} onChange={changeChoices} />
      {warning !== null && warning !== 'unansweredQuestion' && (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          title={t(`import:warning.${warning}.title`)}
          message={t(`import:warning.${warning}.message`)}
        />
      )}
      {plan.kindSummaries.map(summary => (
        <KindSummaryCard key={summary.kind.id} summary={summary} />
      ))}
      {assumptions.length > 0 && (
        <Notice
          icon={Info}
          message={assumptions
            .map(assumption => describeAssumption(assumption, localization))
            .join('\n')}
        />
      )}
      {skippedEntries.length > 0 && <LeftOutCard entries={skippedEntries} />}
      {plan.tables.map((table, index) => (
        <ColumnsCard
          key={index}
          plan={plan}
          table={table}
          onAssign={(columnId, role) =>
            changeChoices({ roles: { ...choices.roles, [columnId]: role } })
          }
        />
      ))}
    </>
  );
});
