import type { ComponentProps, ReactNode } from 'react';

import { getDraftPhotoUri, type ProfileDraft } from '../../features/profile/profileDraft';
import { useServices } from '../../shared/platform/PlatformServices';
import { Avatar } from '../../shared/ui/graphics/Avatar';

export interface DraftAvatarProps extends Pick<
  ComponentProps<typeof Avatar>,
  'size' | 'isOnGradient'
> {
  draft: ProfileDraft;
}

export function DraftAvatar({ draft, ...avatarProps }: DraftAvatarProps): ReactNode {
  const { fileStore } = useServices();
  const photoUri = draft.photo && getDraftPhotoUri(fileStore, draft.photo);

  return <Avatar {...avatarProps} name={draft.name} photoUri={photoUri} />;
}
