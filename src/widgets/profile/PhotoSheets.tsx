import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { pickPhoto } from '../../commands/profile/pickPhoto';
import { openSystemSettings } from '../../commands/settings/openSystemSettings';
import { useCommand } from '../../commands/useCommand';
import type { DraftPhoto } from '../../features/profile/profileDraft';
import type { PhotoSource } from '../../shared/platform/PhotoPicker';
import { DividedList } from '../../shared/ui/cards/DividedList';
import { ListRow } from '../../shared/ui/rows/ListRow';
import { BottomSheet } from '../../shared/ui/sheets/BottomSheet';
import { ConfirmSheet } from '../../shared/ui/sheets/ConfirmSheet';
import { showToast } from '../../shared/ui/toasts/showToast';

interface PhotoSheetsProps {
  isOpen: boolean;
  hasPhoto: boolean;
  onClose: () => void;
  /** Receives `null` when the photo is removed. */
  onChange: (photo: DraftPhoto | null) => void;
}

/** The choice of a photo's source, followed by an explanation if access to it is denied. */
export function PhotoSheets({ isOpen, hasPhoto, onClose, onChange }: PhotoSheetsProps): ReactNode {
  const { t } = useTranslation(['profile', 'settings']);
  const launchPicker = useCommand(pickPhoto);
  const openSettings = useCommand(openSystemSettings);
  const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null);

  async function selectSource(source: PhotoSource): Promise<void> {
    onClose();
    const result = await launchPicker(source);
    if (!result.isSuccess) {
      return;
    }
    if (result.value.status === 'picked') {
      onChange({ kind: 'picked', jpegBase64: result.value.jpegBase64 });
    } else if (result.value.status === 'denied') {
      setDeniedSource(source);
    } else if (result.value.status === 'unavailable') {
      showToast({ tone: 'danger', message: t(`photo.${source}.unavailable`) });
    }
  }

  function removePhoto(): void {
    onClose();
    onChange(null);
  }

  return (
    <>
      <BottomSheet isOpen={isOpen} onClose={onClose} title={t('photo.title')}>
        <DividedList>
          <ListRow
            icon={Images}
            title={t('photo.library.action')}
            onPress={() => selectSource('library')}
          />
          <ListRow
            icon={Camera}
            title={t('photo.camera.action')}
            onPress={() => selectSource('camera')}
          />
          {hasPhoto && (
            <ListRow icon={Trash} title={t('photo.remove')} isDanger onPress={removePhoto} />
          )}
        </DividedList>
      </BottomSheet>
      {deniedSource && (
        <ConfirmSheet
          isOpen
          onClose={() => setDeniedSource(null)}
          title={t(`photo.${deniedSource}.deniedTitle`)}
          message={t(`photo.${deniedSource}.deniedMessage`)}
          actions={[
            { label: t('settings:openSystemSettings'), onPress: () => openSettings('app') },
          ]}
          cancelLabel={t('notNow')}
        />
      )}
    </>
  );
}
