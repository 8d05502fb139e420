import { getGreetingName, getInitials } from './personName';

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

describe('getGreetingName', () => {
  it.each([
    ['Alex Rivera', 'Alex'],
    ['Anne-Marie Roux', 'Anne-Marie'],
    ['Dr. Rivera', 'Dr. Rivera'],
    ['Mrs Rivera', 'Mrs Rivera'],
    ['🌷 Мария', '🌷 Мария'],
  ])('greets %s as %s', (fullName, expectedName) => {
    expect(getGreetingName(fullName)).toBe(expectedName);
  });
});
