import type { ReactNode } from 'react';
import { View } from 'react-native';

import { shortenCell } from '../../features/import/describeImport';
import type {
  ImportChoices,
  ImportPlan,
  PersonChoice,
} from '../../features/import/plan/importPlan';
import { formatLabel } from '../../features/readings/kinds/label';
import { useLocalization } from '../../shared/i18n/localization';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { Card } from '../../shared/ui/cards/Card';
import type { ChoiceProps } from '../../shared/ui/choices/ChoiceProps';
import { RadioList } from '../../shared/ui/choices/RadioList';
import { Text } from '../../shared/ui/text/Text';

/** A column that is wrongly taken for names can hold thousands. */
const MAX_PERSON_COUNT = 24;

interface QuestionCardProps<Value> extends ChoiceProps<Value> {
  hint: string;
}

interface QuestionCardsProps {
  plan: ImportPlan;
  choices: ImportChoices;
  onChange: (changes: Partial<ImportChoices>) => void;
}

function QuestionCard<Value extends string>({
  hint,
  ...choiceProps
}: QuestionCardProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.texts}>
        <Text role="heading" variant="heading">
          {choiceProps.label}
        </Text>
        <Text variant="detail" color="textSecondary">
          {hint}
        </Text>
      </View>
      <RadioList {...choiceProps} />
    </Card>
  );
}

/** Asks what the file leaves ambiguous. No answer is preselected. */
export function QuestionCards({ plan, choices, onChange }: QuestionCardsProps): ReactNode {
  const localization = useLocalization();
  const { t, formatter } = localization;
  const { personNames, dateOrderQuestion, unitQuestions } = plan;

  return (
    <>
      {personNames.length > 0 && (
        <QuestionCard<PersonChoice>
          label={t('import:question.person')}
          hint={t('import:question.personHint')}
          options={[
            ...personNames.slice(0, MAX_PERSON_COUNT).map(name => ({
              value: `name:${name}` as const,
              label: shortenCell(name) || t('import:question.noName'),
            })),
            { value: 'all', label: t('import:question.allMine') },
          ]}
          value={choices.person ?? null}
          onChange={person => onChange({ person })}
        />
      )}
      {dateOrderQuestion && (
        <QuestionCard
          label={t('import:question.dateOrder')}
          hint={t('import:question.dateOrderHint', {
            text: shortenCell(dateOrderQuestion.exampleText),
          })}
          options={dateOrderQuestion.orders.map(order => {
            const date = dateOrderQuestion.exampleDates[order];
            return {
              value: order,
              label: t(`import:dateOrder.${order}`),
              description: date
                ? formatter.formatDate(date, 'long')
                : t('import:question.noSuchDate'),
            };
          })}
          value={choices.dateOrder ?? null}
          onChange={dateOrder => onChange({ dateOrder })}
        />
      )}
      {unitQuestions.map(({ kind, exampleText, units }) => (
        <QuestionCard
          key={kind.id}
          label={t('import:question.unit', { kind: formatLabel(kind.name, localization) })}
          hint={t('import:question.unitHint', { text: shortenCell(exampleText) })}
          options={units.map(({ name, label }) => ({
            value: name,
            label: formatLabel(label, localization),
          }))}
          value={choices.unitNames[kind.id] ?? null}
          onChange={unitName =>
            onChange({ unitNames: { ...choices.unitNames, [kind.id]: unitName } })
          }
        />
      ))}
    </>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  card: { gap: spacing.xs, paddingBottom: spacing.xs },
  texts: { gap: 2, paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
}));
