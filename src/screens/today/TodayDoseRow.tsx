import { memo, type ReactNode, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import Animated, {
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type { TodayDose } from '../../features/doses/today/todayDoses';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { motion } from '../../shared/theme/tokens';
import { DoseRow } from '../../widgets/doses/DoseRow';
import { DoseStatusChip } from '../../widgets/doses/DoseStatusChip';
import { UnresolvedDoseRow } from './UnresolvedDoseRow';
import type { TodayActions } from './useTodayActions';

interface TodayDoseRowProps {
  dose: TodayDose;
  isDueTimeImplied: boolean;
  actions: TodayActions;
}

/** Runs from 0 to 1 when `dose` becomes taken, but not when the list recycles the row. */
function useTakenTransition({ id, status }: TodayDose): SharedValue<number> {
  const progress = useSharedValue(1);
  const previousRef = useRef({ id, status });

  useLayoutEffect(() => {
    const previous = previousRef.current;
    previousRef.current = { id, status };
    if (previous.id === id && previous.status !== 'taken' && status === 'taken') {
      progress.set(0);
      progress.set(withTiming(1, { duration: motion.longDurationMs }));
    }
    // A transition that is still running must not continue on the row's next dose.
    return () => progress.set(1);
  }, [id, progress, status]);

  return progress;
}

export const TodayDoseRow = memo(function TodayDoseRow({
  dose,
  isDueTimeImplied,
  actions,
}: TodayDoseRowProps): ReactNode {
  const styles = useStyles();
  const progress = useTakenTransition(dose);
  const tintStyle = useAnimatedStyle(() => ({ opacity: 1 - progress.get() }));
  const chipStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(progress.get(), [0, 0.7, 1], [0.6, 1.1, 1]) }],
  }));

  return (
    <View>
      <Animated.View style={[styles.takenTint, tintStyle]} />
      {dose.resolution === null ? (
        <UnresolvedDoseRow dose={dose} actions={actions} />
      ) : (
        <DoseRow
          dose={dose}
          isDueTimeImplied={isDueTimeImplied}
          chip={
            <Animated.View style={[styles.chip, chipStyle]}>
              <DoseStatusChip status={dose.status} />
            </Animated.View>
          }
          onPress={() => actions.openDose(dose)}
        />
      )}
    </View>
  );
});

const useStyles = createStyleHook(({ colors, spacing }) => ({
  // Also covers the padding of a group's first and last `GroupRow`, which clips it.
  takenTint: {
    position: 'absolute',
    top: -spacing.xs,
    bottom: -spacing.xs,
    start: 0,
    end: 0,
    backgroundColor: colors.successSubtle,
  },
  chip: { maxWidth: '100%' },
}));
