import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MARKER_RADIUS } from '../../features/insights/charts/changeMarkers';
import type { TrendGeometry } from '../../features/insights/charts/trendGeometry';
import { describeMedicineChanges } from '../../features/insights/describeTrend';
import { useLocalization } from '../../shared/i18n/localization';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { Text } from '../../shared/ui/text/Text';

interface ChangeLegendProps {
  geometry: TrendGeometry;
}

export function ChangeLegend({ geometry: { axis, markers } }: ChangeLegendProps): ReactNode {
  const localization = useLocalization();
  const styles = useStyles();

  return (
    <View style={styles.legend}>
      <Text role="heading" variant="labelStrong">
        {localization.t('insights:change.title')}
      </Text>
      {markers.map(({ label, changes }) => (
        <View key={label.text} accessible role="group" style={styles.entry}>
          <View style={styles.badge}>
            <Text variant="caption" color="warning" isCentered>
              {label.text}
            </Text>
          </View>
          <Text variant="detail" color="textSecondary">
            {describeMedicineChanges(changes, axis, localization).join('\n')}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radius, spacing }) => ({
  legend: { gap: spacing.sm, padding: spacing.xs },
  entry: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  badge: {
    minWidth: 2 * MARKER_RADIUS,
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: radius.full,
    backgroundColor: colors.warningSubtle,
  },
}));
