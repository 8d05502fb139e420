import { getGreetingName } from './getGreetingName';

it.each([
  ['Alex Rivera', 'Alex'],
  ['Anne-Marie Roux', 'Anne-Marie'],
  ['Dr. Rivera', 'Dr. Rivera'],
  ['Mrs Rivera', 'Mrs Rivera'],
  ['🌷 Мария', '🌷 Мария'],
])('greets %s as %s', (fullName, expectedName) => {
  expect(getGreetingName(fullName)).toBe(expectedName);
});
