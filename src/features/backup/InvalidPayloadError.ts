/** `subject` names a part of the payload. It must hold no text from the file, since it is logged. */
export class InvalidPayloadError extends Error {
  constructor(subject: string) {
    super(`The backup payload has an invalid ${subject}`);
    this.name = 'InvalidPayloadError';
  }
}
