import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { createStyleHook } from '../../theme/createStyleHook';
import type { PressHandler } from '../buttons/Touchable';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  /** What happened. Defaults to a failed load. */
  title?: string;
  /** What to do. */
  message?: string;
  onRetry: PressHandler;
}

/** Scrolls by itself, so it can replace a whole list. */
export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <EmptyState
        icon={TriangleAlert}
        color="orange"
        title={title ?? t('loadError.title')}
        message={message ?? t('loadError.message')}
        action={{ label: t('retry'), icon: RotateCw, onPress: onRetry }}
      />
    </ScrollView>
  );
}

const useStyles = createStyleHook(() => ({
  content: { flexGrow: 1 },
}));
