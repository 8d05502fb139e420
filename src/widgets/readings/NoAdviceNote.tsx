import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createStyleHook } from '../../shared/theme/createStyleHook';
import { useIsTextLarge } from '../../shared/ui/layout/useIsTextLarge';
import { Text } from '../../shared/ui/text/Text';

export function NoAdviceNote(): ReactNode {
  const { t } = useTranslation('readings');
  const isTextLarge = useIsTextLarge();
  const styles = useStyles();
  return (
    <Text
      variant="detail"
      color="textSecondary"
      isCentered
      style={[styles.note, isTextLarge && styles.narrowPadding]}
    >
      {t('noAdvice')}
    </Text>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  note: { paddingHorizontal: spacing.xxxl, paddingVertical: spacing.xs },
  narrowPadding: { paddingHorizontal: spacing.md },
}));
