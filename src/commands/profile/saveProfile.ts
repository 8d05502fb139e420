import { v4 as createUuid } from 'uuid';

import {
  findNameError,
  isAllergiesTextValid,
  MAX_ALLERGIES_LENGTH,
  type ProfileDraft,
} from '../../features/profile/profileDraft';
import { findProfile, replaceProfile } from '../../features/profile/profileRepository';
import { updateSettings } from '../../features/settings/settingsRepository';
import { getRegionalUnits } from '../../features/settings/units';
import { hasVisibleText } from '../../shared/text/invisibleCharacters';
import type { CommandContext } from '../CommandContext';
import { replacePhoto } from '../files/replacePhoto';
import { runWrite } from '../runWrite';

/** Creates or updates the profile. Creating it also sets the units of the phone's region. */
export async function saveProfile(context: CommandContext, draft: ProfileDraft): Promise<void> {
  const nameError = findNameError(draft.name);
  if (nameError !== null) {
    throw new RangeError(`draft.name is invalid: ${nameError}`);
  }
  if (!isAllergiesTextValid(draft.allergies)) {
    throw new RangeError(`draft.allergies must have at most ${MAX_ALLERGIES_LENGTH} characters`);
  }
  await replacePhoto(context, draft.photo, photoFileName =>
    runWrite(context, ['profile', 'settings', 'readings'], (database, time) => {
      const profile = findProfile(database);
      if (profile === null) {
        updateSettings(database, getRegionalUnits(context.services.locale.getRegion()));
      }
      const { id, createdAt } = profile ?? {
        id: createUuid(),
        createdAt: time.nowMs,
      };
      replaceProfile(database, {
        id,
        name: draft.name.trim().replace(/\s+/g, ' '),
        photoFileName,
        birthDate: draft.birthDate,
        allergies: hasVisibleText(draft.allergies) ? draft.allergies.trim() : '',
        createdAt,
      });
    }),
  );
}
