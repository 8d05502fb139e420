import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Touchable } from '../../shared/ui/buttons/Touchable';
import { PhotoSheets } from './PhotoSheets';
import type { ProfileForm } from './useProfileForm';

interface ProfilePhotoButtonProps {
  form: ProfileForm;
  style: StyleProp<ViewStyle>;
  /** The photo or its placeholder. */
  children: ReactNode;
}

export function ProfilePhotoButton({ form, style, children }: ProfilePhotoButtonProps): ReactNode {
  const { t } = useTranslation('profile');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasPhoto = form.values.photo !== null;

  return (
    <>
      <Touchable
        aria-label={t(hasPhoto ? 'photo.change' : 'photo.add')}
        onPress={() => setIsSheetOpen(true)}
        style={style}
      >
        {children}
      </Touchable>
      <PhotoSheets
        isOpen={isSheetOpen}
        hasPhoto={hasPhoto}
        onClose={() => setIsSheetOpen(false)}
        onChange={photo => void form.setFieldValue('photo', photo)}
      />
    </>
  );
}
