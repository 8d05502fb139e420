import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DayOutcome } from '../../features/doses/today/todayOverview';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { Icon } from '../../shared/ui/icons/Icon';
import { Text } from '../../shared/ui/text/Text';

const OUTCOME_ICONS = { allTaken: CircleCheck, someSkipped: CalendarCheck, missed: CircleAlert };

interface DayOutcomeLineProps {
  outcome: DayOutcome;
}

export function DayOutcomeLine({ outcome }: DayOutcomeLineProps): ReactNode {
  const { t } = useTranslation('today');
  const styles = useStyles();

  return (
    <View style={styles.line}>
      <Icon icon={OUTCOME_ICONS[outcome.kind]} color="onGradient" size={26} strokeWidth={2} />
      <Text variant="value" color="onGradient">
        {outcome.kind === 'missed'
          ? t('outcome.missed', { count: outcome.missedCount })
          : t(`outcome.${outcome.kind}`)}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
}));
