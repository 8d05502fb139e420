import { readFileSync } from 'node:fs';

import words from 'lodash/words';

import licenses from './licenses.json';

it.each([
  ['font', 'assets/fonts/OFL.txt'],
  ['icons', 'node_modules/lucide-react-native/LICENSE'],
  ['encodingDetector', 'node_modules/jschardet/LICENSE'],
])('has the %s license text of %s', (asset, licensePath) => {
  const expectedWords = words(readFileSync(licensePath, 'utf8'));

  expect(words(licenses[asset].paragraphs.join(' '))).toEqual(expectedWords);
});
