import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useProfile } from '../../features/profile/profileRepository';
import { useRootNavigation } from '../../shared/navigation/routes';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { Touchable } from '../../shared/ui/buttons/Touchable';
import { Card } from '../../shared/ui/cards/Card';
import { Icon } from '../../shared/ui/icons/Icon';
import { useIsTextLarge } from '../../shared/ui/layout/useIsTextLarge';
import { Text } from '../../shared/ui/text/Text';
import { ProfileAvatar } from '../../widgets/profile/ProfileAvatar';

export function ProfileCard(): ReactNode {
  const { t } = useTranslation(['profile', 'common']);
  const navigation = useRootNavigation();
  const name = useProfile()?.name ?? '';
  const isTextLarge = useIsTextLarge();
  const styles = useStyles();

  return (
    <Touchable
      aria-label={t('common:labelWithValue', { label: t('title'), value: name })}
      onPress={() => navigation.navigate('ProfileEditor')}
    >
      <Card style={!isTextLarge && styles.row}>
        <ProfileAvatar size={56} />
        <View style={[styles.row, styles.flexible]}>
          <View style={styles.flexible}>
            <Text variant="heading">{name}</Text>
            <Text variant="detail" color="textSecondary">
              {t('title')}
            </Text>
          </View>
          <Icon icon={ChevronRight} color="iconMuted" size={20} />
        </View>
      </Card>
    </Touchable>
  );
}

const useStyles = createStyleHook(() => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  flexible: { flexGrow: 1, flexShrink: 1 },
}));
