import Camera from 'lucide-react-native/icons/camera';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { saveProfile } from '../../commands/profile/saveProfile';
import { useCommand } from '../../commands/useCommand';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { Button } from '../../shared/ui/buttons/Button';
import { Card } from '../../shared/ui/cards/Card';
import { Icon } from '../../shared/ui/icons/Icon';
import { FormScreen } from '../../shared/ui/layout/FormScreen';
import { DiscardChangesGuard } from '../../shared/ui/navigation/DiscardChangesGuard';
import { Text } from '../../shared/ui/text/Text';
import { showToast } from '../../shared/ui/toasts/showToast';
import { DraftAvatar } from '../../widgets/profile/DraftAvatar';
import { ProfileNameField } from '../../widgets/profile/ProfileNameField';
import { ProfilePhotoButton } from '../../widgets/profile/ProfilePhotoButton';
import { useProfileForm } from '../../widgets/profile/useProfileForm';
import { MedicalDetailsCard } from './MedicalDetailsCard';

const PHOTO_SIZE = 112;

export function ProfileEditorScreen(): ReactNode {
  const { t } = useTranslation('profile');
  const styles = useStyles();
  const runSaveProfile = useCommand(saveProfile);
  const [isFinished, setIsFinished] = useState(false);

  const form = useProfileForm(async draft => {
    const result = await runSaveProfile(draft);
    if (result.isSuccess) {
      showToast({ message: t('editor.saved') });
      setIsFinished(true);
    }
  });

  return (
    <FormScreen
      title={t('title')}
      footer={<Button label={t('editor.save')} onPress={form.submitForm} />}
    >
      <Card>
        <ProfilePhotoButton form={form} style={styles.photoButton}>
          <View>
            <DraftAvatar draft={form.values} size={PHOTO_SIZE} />
            <View style={styles.badge}>
              <Icon icon={Camera} color="accent" size={20} />
            </View>
          </View>
          <Text variant="bodyStrong" color="accent" isCentered>
            {t(form.values.photo ? 'photo.change' : 'photo.add')}
          </Text>
        </ProfilePhotoButton>
        <ProfileNameField form={form} />
      </Card>
      <MedicalDetailsCard form={form} />
      <Text variant="detail" color="textSecondary" isCentered>
        {t('editor.privacy')}
      </Text>
      <DiscardChangesGuard hasChanges={form.dirty} isFinished={isFinished} />
    </FormScreen>
  );
}

const useStyles = createStyleHook(({ colors, radius, spacing }) => ({
  photoButton: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  badge: {
    position: 'absolute',
    end: -spacing.xs,
    bottom: -spacing.xs,
    padding: spacing.sm,
    borderWidth: 3,
    borderColor: colors.surface,
    borderRadius: radius.full,
    backgroundColor: colors.accentSubtle,
  },
}));
