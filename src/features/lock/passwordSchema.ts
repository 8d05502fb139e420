import Joi from 'joi';

/** Inclusive bounds, in code points of Unicode form NFC. */
export const PASSWORD_LENGTH = { min: 4, max: 32 } as const;

export type PasswordFieldName = 'currentPassword' | 'newPassword' | 'confirmation';

const normalizedStringSchema = Joi.string().normalize('NFC');

// Every key is optional, since each form has only some of the fields.
const passwordFieldsSchema = Joi.object({
  currentPassword: Joi.string(),
  // Joi's min and max count UTF-16 code units, of which an emoji has two.
  newPassword: normalizedStringSchema.pattern(
    new RegExp(`^.{${PASSWORD_LENGTH.min},${PASSWORD_LENGTH.max}}$`, 'u'),
  ),
  confirmation: normalizedStringSchema.valid(Joi.ref('newPassword')),
}).prefs({ abortEarly: false });

export function listInvalidPasswordFields(
  values: Partial<Record<PasswordFieldName, string>>,
): PasswordFieldName[] {
  const details = passwordFieldsSchema.validate(values).error?.details ?? [];
  return details.map(({ path }) => path[0] as PasswordFieldName);
}
