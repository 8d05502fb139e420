import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { describeBirthDate, type Patient } from '../../features/export/document/patient';
import { useLocalization } from '../../shared/i18n/localization';
import { useRootNavigation } from '../../shared/navigation/routes';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { IconButton } from '../../shared/ui/buttons/IconButton';
import { TextButton } from '../../shared/ui/buttons/TextButton';
import { Card } from '../../shared/ui/cards/Card';
import { Icon } from '../../shared/ui/icons/Icon';
import { Text } from '../../shared/ui/text/Text';

interface PatientCardProps {
  patient: Patient;
}

export function PatientCard({ patient }: PatientCardProps): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const navigation = useRootNavigation();
  const styles = useStyles();
  const { name, birthDate, allergies } = patient;
  const isComplete = birthDate !== null && allergies !== '';
  const openProfile = (): void => navigation.navigate('ProfileEditor');

  return (
    <Card style={styles.card}>
      <View style={styles.texts}>
        <View style={styles.identity}>
          <Text variant="heading">{name}</Text>
          {birthDate !== null && (
            <Text variant="detail" color="textSecondary">
              {describeBirthDate(patient, localization)}
            </Text>
          )}
        </View>
        {allergies !== '' && (
          <View style={styles.allergies}>
            <Icon icon={TriangleAlert} color="danger" size={16} strokeWidth={2} />
            <Text variant="labelStrong" color="danger">
              {t('report:allergies', { allergies })}
            </Text>
          </View>
        )}
        {!isComplete && (
          <View style={styles.addButton}>
            <TextButton label={t('currentMedicines:addDetails')} onPress={openProfile} />
          </View>
        )}
      </View>
      {isComplete && (
        <IconButton
          icon={Pencil}
          color="textSecondary"
          accessibilityLabel={t('currentMedicines:editDetails')}
          onPress={openProfile}
          style={styles.editButton}
        />
      )}
    </Card>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, paddingHorizontal: spacing.xl },
  texts: { flex: 1, gap: 2 },
  addButton: { marginVertical: -spacing.md },
  editButton: { marginEnd: -spacing.md },
  identity: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  allergies: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
