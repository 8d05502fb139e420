import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../shared/ui/feedback/Notice';

export function CloudDriveNotice(): ReactNode {
  const { t } = useTranslation('backup');

  return <Notice icon={CloudUpload} message={t('cloudDriveNotice')} />;
}
