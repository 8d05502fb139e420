import type { ReactNode } from 'react';

import { createProfileDraft } from '../../features/profile/profileDraft';
import { useProfile } from '../../features/profile/profileRepository';
import { DraftAvatar, type DraftAvatarProps } from './DraftAvatar';

type ProfileAvatarProps = Omit<DraftAvatarProps, 'draft'>;

/** The saved photo, or else the initials. Decorative: show the name beside it. */
export function ProfileAvatar(avatarProps: ProfileAvatarProps): ReactNode {
  const profile = useProfile();

  return <DraftAvatar {...avatarProps} draft={createProfileDraft(profile)} />;
}
