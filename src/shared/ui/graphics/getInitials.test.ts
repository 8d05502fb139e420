import { getInitials } from './getInitials';

describe('getInitials', () => {
  it.each([
    ['Alex Rivera', 'AR'],
    ['alex', 'A'],
    ['  María  del Carmen López ', 'ML'],
    ['юлия иванова', 'ЮИ'],
    ['E\u0301mile', 'É'],
    ['🌻 Ann', '🌻A'],
    ['   ', ''],
  ])('turns %j into %j', (name, expectedInitials) => {
    expect(getInitials(name)).toBe(expectedInitials);
  });
});
