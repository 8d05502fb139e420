import type errors from '../i18n/locales/en/errors.json';

type RefusalReason = keyof typeof errors.refusal;

/** A write that a rule of the app forbids. `reason` selects the message that the user sees. */
export class RefusalError extends Error {
  readonly reason: RefusalReason;

  constructor(reason: RefusalReason) {
    super(`Write refused with reason ${reason}`);
    this.name = 'RefusalError';
    this.reason = reason;
  }
}
