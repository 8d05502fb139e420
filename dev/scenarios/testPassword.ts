/** The app lock's password in the scenario `locked`, and in the tests. */
export const TEST_PASSWORD = 'preview-1234';

/** What the tests change `TEST_PASSWORD` to. */
export const NEW_TEST_PASSWORD = 'replacement';

/** Encrypts the backups of the tests and benchmarks, including the committed fixtures. */
export const TEST_PASSPHRASE = 'café on the corner';
