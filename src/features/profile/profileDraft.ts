import Joi from 'joi';

import type { FileStore } from '../../shared/platform/stores';
import { hasVisibleText } from '../../shared/text/invisibleCharacters';
import type { Profile } from './profileRepository';

export const MAX_PROFILE_NAME_LENGTH = 60;
export const MAX_ALLERGIES_LENGTH = 200;

/** A picked photo stays in memory until the save, so a discarded form leaves no file. */
export type DraftPhoto =
  { kind: 'stored'; fileName: string } | { kind: 'picked'; jpegBase64: string };

export interface ProfileDraft extends Pick<Profile, 'name' | 'birthDate' | 'allergies'> {
  photo: DraftPhoto | null;
}

const profileNameSchema = Joi.string().trim().max(MAX_PROFILE_NAME_LENGTH);
const allergiesSchema = Joi.string().trim().allow('').max(MAX_ALLERGIES_LENGTH);

export function createProfileDraft(profile: Profile | null): ProfileDraft {
  return {
    name: profile?.name ?? '',
    birthDate: profile?.birthDate ?? null,
    allergies: profile?.allergies ?? '',
    photo: profile?.photoFileName ? { kind: 'stored', fileName: profile.photoFileName } : null,
  };
}

export function findNameError(name: string): 'empty' | 'tooLong' | null {
  if (!hasVisibleText(name)) {
    return 'empty';
  }
  return profileNameSchema.validate(name).error ? 'tooLong' : null;
}

export function isAllergiesTextValid(allergies: string): boolean {
  return !allergiesSchema.validate(allergies).error;
}

export function toJpegDataUri(jpegBase64: string): string {
  return `data:image/jpeg;base64,${jpegBase64}`;
}

export function getDraftPhotoUri(fileStore: FileStore, photo: DraftPhoto): string {
  return photo.kind === 'stored'
    ? fileStore.getPhotoUri(photo.fileName)
    : toJpegDataUri(photo.jpegBase64);
}
