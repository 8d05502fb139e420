import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { setKindEnabled } from '../../../commands/readings/changeReadingKinds';
import { useCommand } from '../../../commands/useCommand';
import { useReadingKinds } from '../../../features/readings/kinds/kindRepository';
import { formatLabel } from '../../../features/readings/kinds/label';
import {
  isDefaultKindType,
  isUserKindType,
  type ReadingKind,
  USER_KIND_TYPES,
} from '../../../features/readings/kinds/readingKind';
import { useLocalization } from '../../../shared/i18n/localization';
import { useRootNavigation } from '../../../shared/navigation/routes';
import { createStyleHook } from '../../../shared/theme/createStyleHook';
import { IconButton } from '../../../shared/ui/buttons/IconButton';
import { Card } from '../../../shared/ui/cards/Card';
import { FormScreen } from '../../../shared/ui/layout/FormScreen';
import { ListRow } from '../../../shared/ui/rows/ListRow';
import { SwitchRow } from '../../../shared/ui/rows/SwitchRow';
import { Text } from '../../../shared/ui/text/Text';
import { getKindAppearance } from '../../../widgets/readings/kindAppearance';

export function ReadingKindsScreen(): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const navigation = useRootNavigation();
  const kinds = useReadingKinds();
  const runSetEnabled = useCommand(setKindEnabled);
  const styles = useStyles();
  const builtInKinds = kinds.filter(({ type }) => !isUserKindType(type));

  function renderSwitch(kind: ReadingKind): ReactNode {
    return (
      <SwitchRow
        key={kind.id}
        icon={getKindAppearance(kind).icon}
        title={formatLabel(kind.name, localization)}
        value={kind.isEnabled}
        onChange={isEnabled => runSetEnabled(kind.id, isEnabled)}
      />
    );
  }

  function renderUserKind(kind: ReadingKind): ReactNode {
    const { id, type, name } = kind;
    return (
      isUserKindType(type) && (
        <View key={id} style={styles.userKind}>
          <View style={styles.userKindSwitch}>{renderSwitch(kind)}</View>
          <IconButton
            icon={Pencil}
            iconSize={20}
            accessibilityLabel={t('readings:userKind.edit', {
              name: formatLabel(name, localization),
            })}
            onPress={() => navigation.navigate('UserKind', { type, kindId: id })}
          />
        </View>
      )
    );
  }

  return (
    <FormScreen title={t('readings:manage.kinds')}>
      <Text color="textSecondary" style={styles.note}>
        {t('readings:manage.kindsNote')}
      </Text>
      <Card variant="list">
        {builtInKinds.filter(({ type }) => isDefaultKindType(type)).map(renderSwitch)}
      </Card>
      <Card variant="list">
        {builtInKinds.filter(({ type }) => !isDefaultKindType(type)).map(renderSwitch)}
      </Card>
      <Card variant="list">
        {kinds.map(renderUserKind)}
        {USER_KIND_TYPES.map(type => (
          <ListRow
            key={type}
            icon={Plus}
            title={t(`readings:userKind.${type}.add`)}
            description={t(`readings:userKind.${type}.description`)}
            onPress={() => navigation.navigate('UserKind', { type })}
          />
        ))}
      </Card>
    </FormScreen>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  note: { paddingHorizontal: spacing.sm },
  userKind: { flexDirection: 'row', alignItems: 'center', marginEnd: -spacing.md },
  userKindSwitch: { flex: 1 },
}));
