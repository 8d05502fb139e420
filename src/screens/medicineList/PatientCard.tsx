import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { describeBirthDate, type Patient } from '../../features/export/document/patient';
import { useLocalization } from '../../shared/i18n/localization';
import { useRootNavigation } from '../../shared/navigation/routes';
import { createStyleHook } from '../../shared/theme/createStyleHook';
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

  return (
    <Card style={styles.card}>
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
      {(birthDate === null || allergies === '') && (
        <TextButton
          label={t('currentMedicines:addDetails')}
          onPress={() => navigation.navigate('ProfileEditor')}
        />
      )}
    </Card>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  card: { gap: 2, paddingHorizontal: spacing.xl },
  identity: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  allergies: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
