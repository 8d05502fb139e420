/** The app lock's password in the scenario `locked`, and in the tests. */
export const TEST_PASSWORD = 'preview-1234';
