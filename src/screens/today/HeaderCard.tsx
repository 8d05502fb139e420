import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { TodayOverview } from '../../features/doses/today/todayOverview';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { DayOutcomeLine } from './DayOutcomeLine';
import { NextDoseSummary } from './NextDoseSummary';
import type { DoseActions } from './useDoseActions';

interface HeaderCardProps {
  overview: TodayOverview;
  onTake: DoseActions['takeDoses'];
}

export function HeaderCard({
  overview: { nextDose, outcome },
  onTake,
}: HeaderCardProps): ReactNode {
  const styles = useStyles();

  if (nextDose === null && outcome === null) {
    return null;
  }
  return (
    <View style={styles.card}>
      {outcome && <DayOutcomeLine outcome={outcome} />}
      {outcome && nextDose && <View style={styles.divider} />}
      {nextDose && (
        <NextDoseSummary
          nextDose={nextDose}
          isSecondary={outcome !== null}
          onTake={() => onTake(nextDose.doses)}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radius, spacing }) => ({
  card: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderRadius: radius.card,
    backgroundColor: colors.gradientOverlay,
  },
  divider: { height: 1, backgroundColor: colors.gradientTrack },
}));
