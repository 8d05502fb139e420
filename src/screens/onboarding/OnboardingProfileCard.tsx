import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';

import { createStyleHook } from '../../shared/theme/createStyleHook';
import { Card } from '../../shared/ui/cards/Card';
import { Icon } from '../../shared/ui/icons/Icon';
import { useIsTextLarge } from '../../shared/ui/layout/useIsTextLarge';
import { DraftAvatar } from '../../widgets/profile/DraftAvatar';
import { ProfileNameField } from '../../widgets/profile/ProfileNameField';
import { ProfilePhotoButton } from '../../widgets/profile/ProfilePhotoButton';
import type { ProfileForm } from '../../widgets/profile/useProfileForm';

const PHOTO_SIZE = 74;

interface OnboardingProfileCardProps {
  form: ProfileForm;
}

export function OnboardingProfileCard({ form }: OnboardingProfileCardProps): ReactNode {
  const isTextLarge = useIsTextLarge();
  const styles = useStyles();

  return (
    <Card style={!isTextLarge && styles.inlineCard}>
      <ProfilePhotoButton form={form} style={styles.photoButton}>
        {form.values.photo ? (
          <DraftAvatar draft={form.values} size={PHOTO_SIZE} />
        ) : (
          <Icon icon={Camera} color="accent" size={28} />
        )}
      </ProfilePhotoButton>
      <ProfileNameField form={form} style={!isTextLarge && styles.inlineField} />
    </Card>
  );
}

const useStyles = createStyleHook(({ colors, radius }) => ({
  inlineCard: { flexDirection: 'row' },
  inlineField: { flex: 1 },
  photoButton: {
    width: PHOTO_SIZE,
    height: PHOTO_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.accentSubtle,
  },
}));
