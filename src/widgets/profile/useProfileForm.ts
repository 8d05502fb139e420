import { type FormikErrors, type FormikProps, useFormik } from 'formik';
import { useTranslation } from 'react-i18next';

import {
  createProfileDraft,
  findNameError,
  MAX_PROFILE_NAME_LENGTH,
  type ProfileDraft,
} from '../../features/profile/profileDraft';
import { useProfile } from '../../features/profile/useProfile';

export type ProfileForm = FormikProps<ProfileDraft>;

/** Starts from the saved profile, or empty at first launch. */
export function useProfileForm(onSubmit: (draft: ProfileDraft) => Promise<void>): ProfileForm {
  const { t } = useTranslation('profile');
  const profile = useProfile();

  function validateDraft(draft: ProfileDraft): FormikErrors<ProfileDraft> {
    const error = findNameError(draft.name);
    return error ? { name: t(`name.errors.${error}`, { max: MAX_PROFILE_NAME_LENGTH }) } : {};
  }

  return useFormik({
    initialValues: createProfileDraft(profile),
    validate: validateDraft,
    onSubmit,
  });
}
