import range from 'lodash/range';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyleHook } from '../../theme/createStyleHook';

const SKELETON_DELAY_MS = 150;
const ROW_COUNT = 3;

/** Placeholder rows. Local data usually arrives first, so they appear only after 150 ms. */
export function Skeleton(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsVisible(true), SKELETON_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  if (!isVisible) {
    return null;
  }
  return (
    <View accessible role="progressbar" aria-label={t('loading')} aria-busy>
      {range(ROW_COUNT).map(index => (
        <View key={index} style={styles.row}>
          <View style={[styles.block, styles.shape]} />
          <View style={styles.lines}>
            <View style={[styles.block, styles.title]} />
            <View style={[styles.block, styles.subtitle]} />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radius, sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: spacing.sm },
  block: { borderRadius: radius.full, backgroundColor: colors.track },
  shape: { width: sizes.shape, height: sizes.shape },
  title: { width: '60%', height: spacing.lg },
  subtitle: { width: '40%', height: spacing.md },
}));
