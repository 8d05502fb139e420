import { logger } from '../../../src/native/logger';

describe('logger', () => {
  it.each([
    [Object.assign(new RangeError('Too long'), { value: 'Metformin' }), 'RangeError: Too long'],
    ['Metformin', 'thrown string'],
  ])('prints no user data from the thrown value %p', (error, expectedDescription) => {
    const printError = jest.spyOn(console, 'error').mockImplementation();

    logger.logError('saveMedicine', error);

    expect(printError.mock.calls).toEqual([[`saveMedicine failed: ${expectedDescription}`]]);
  });
});
