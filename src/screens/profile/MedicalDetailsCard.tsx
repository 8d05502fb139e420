import Cake from 'lucide-react-native/icons/cake';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createStyleHook } from '../../shared/theme/createStyleHook';
import { useToday } from '../../shared/time/useClock';
import { Card } from '../../shared/ui/cards/Card';
import { TextField } from '../../shared/ui/fields/TextField';
import { DateRow } from '../../shared/ui/pickers/DateRow';
import type { ProfileForm } from '../../widgets/profile/useProfileForm';

const MIN_BIRTH_DATE = '1900-01-01';
const INITIAL_PICKER_DATE = '1960-01-01';

interface MedicalDetailsCardProps {
  form: ProfileForm;
}

export function MedicalDetailsCard({ form }: MedicalDetailsCardProps): ReactNode {
  const { t } = useTranslation('profile');
  const today = useToday();
  const styles = useStyles();

  return (
    <Card style={styles.card}>
      <DateRow
        icon={Cake}
        title={t('birthDate.label')}
        placeholder={t('birthDate.placeholder')}
        value={form.values.birthDate}
        initialPickerDate={INITIAL_PICKER_DATE}
        minimumDate={MIN_BIRTH_DATE}
        maximumDate={today}
        onChange={birthDate => void form.setFieldValue('birthDate', birthDate)}
        onClear={() => void form.setFieldValue('birthDate', null)}
      />
      <TextField
        multiline
        label={t('allergies.label')}
        placeholder={t('allergies.placeholder')}
        hint={t('allergies.hint')}
        value={form.values.allergies}
        error={form.errors.allergies}
        onChangeText={allergies => void form.setFieldValue('allergies', allergies)}
      />
    </Card>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  card: { gap: spacing.xs, paddingTop: spacing.xs },
}));
