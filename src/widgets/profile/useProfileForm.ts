import { type FormikErrors, type FormikProps, useFormik } from 'formik';
import { useTranslation } from 'react-i18next';

import {
  createProfileDraft,
  findNameError,
  isAllergiesTextValid,
  MAX_ALLERGIES_LENGTH,
  MAX_PROFILE_NAME_LENGTH,
  type ProfileDraft,
} from '../../features/profile/profileDraft';
import { useProfile } from '../../features/profile/profileRepository';

export type ProfileForm = FormikProps<ProfileDraft>;

/** Starts from the saved profile, or empty at first launch. */
export function useProfileForm(onSubmit: (draft: ProfileDraft) => Promise<void>): ProfileForm {
  const { t } = useTranslation('profile');
  const profile = useProfile();

  function validateDraft(draft: ProfileDraft): FormikErrors<ProfileDraft> {
    const errors: FormikErrors<ProfileDraft> = {};
    const nameError = findNameError(draft.name);
    if (nameError) {
      errors.name = t(`name.errors.${nameError}`, { max: MAX_PROFILE_NAME_LENGTH });
    }
    if (!isAllergiesTextValid(draft.allergies)) {
      errors.allergies = t('name.errors.tooLong', { max: MAX_ALLERGIES_LENGTH });
    }
    return errors;
  }

  return useFormik({
    initialValues: createProfileDraft(profile),
    validate: validateDraft,
    onSubmit,
  });
}
