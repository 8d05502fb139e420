import isEqual from 'lodash/isEqual';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RegimenRules } from '../../features/medicines/regimen/regimen';
import { useLocalization } from '../../shared/i18n/localization';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { Icon } from '../../shared/ui/icons/Icon';
import { useIsTextLarge } from '../../shared/ui/layout/useIsTextLarge';
import { Text } from '../../shared/ui/text/Text';
import { listRegimenLines } from './listRegimenLines';

interface RegimenComparisonProps {
  previous: RegimenRules;
  next: RegimenRules;
  startsNow: boolean;
}

/** The regimen before and after a change, side by side. Renders nothing if they read the same. */
export function RegimenComparison({
  previous,
  next,
  startsNow,
}: RegimenComparisonProps): ReactNode {
  const localization = useLocalization();
  const { t } = useTranslation('regimenChange');
  const isTextLarge = useIsTextLarge();
  const styles = useStyles();
  const previousLines = listRegimenLines(previous, next, localization);
  const nextLines = listRegimenLines(next, previous, localization);

  function renderTile(label: string, [headline, ...details]: string[], isNew: boolean): ReactNode {
    return (
      <View
        accessible
        role="group"
        style={[styles.tile, !isTextLarge && styles.column, isNew && styles.newTile]}
      >
        <Text variant="detail" color="textSecondary" isCentered>
          {label}
        </Text>
        <Text variant="heading" isCentered>
          {headline}
        </Text>
        <Text variant="detail" color="textSecondary" isCentered>
          {details.join('\n')}
        </Text>
      </View>
    );
  }

  if (isEqual(previousLines, nextLines)) {
    return null;
  }
  return (
    <View style={[styles.comparison, !isTextLarge && styles.row]}>
      {renderTile(t(startsNow ? 'untilNow' : 'untilThen'), previousLines, false)}
      <View style={styles.arrow}>
        <Icon icon={isTextLarge ? ArrowDown : ArrowRight} color="iconMuted" size={20} />
      </View>
      {renderTile(t('new'), nextLines, true)}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radius, spacing }) => ({
  comparison: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  tile: { padding: spacing.md, borderRadius: radius.control, backgroundColor: colors.surfaceMuted },
  newTile: { backgroundColor: colors.accentSubtle },
  arrow: { alignItems: 'center', justifyContent: 'center' },
}));
