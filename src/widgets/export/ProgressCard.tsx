import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useFormatter } from '../../shared/i18n/localization';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { useTheme } from '../../shared/theme/ThemeProvider';
import { Card } from '../../shared/ui/cards/Card';
import { ProgressBar } from '../../shared/ui/progress/ProgressBar';

interface ProgressCardProps {
  /** The work in progress, such as "Creating backup". */
  label: string;
  /** From 0 to 1. */
  progress: number;
}

/** Takes the place of a screen's footer button. Its native spinner turns while JavaScript is busy. */
export function ProgressCard({ label, progress }: ProgressCardProps): ReactNode {
  const { formatPercent } = useFormatter();
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <Card style={styles.card}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <View style={styles.bar}>
        <ProgressBar
          progress={progress}
          label={label}
          value={formatPercent(Math.round(progress * 100))}
        />
      </View>
    </Card>
  );
}

const useStyles = createStyleHook(() => ({
  card: { flexDirection: 'row', alignItems: 'center' },
  bar: { flex: 1 },
}));
