import { render, screen } from '@testing-library/react-native';

import { Text } from './Text';

/** Shows each no-break space as an underscore. */
const MATCH_OPTIONS = { normalizer: text => text.replaceAll('\u00A0', '_') };

it.each([
  ['Time to refill Metformin 500 mg', 'Time to refill Metformin 500_mg'],
  ['1½ tablets at 8:00 PM', '1½_tablets at 8:00_PM'],
  ['2 comprimidos, 2 veces', '2_comprimidos, 2_veces'],
  ['Vitamin D3 1000 IU', 'Vitamin D3 1000_IU'],
  ['Amoxicillin 250 mg/5 ml', 'Amoxicillin 250_mg/5_ml'],
  ['bis 4. Feb. 2027', 'bis 4._Feb. 2027'],
])('keeps each number of "%s" with its unit', (text, expectedText) => {
  render(<Text>{text}</Text>);

  expect(screen.getByText(expectedText, MATCH_OPTIONS)).toBeOnTheScreen();
});

it.each(['Omega 3 Fischölkapseln', 'Vitamin B1 B2 B6 B12 D3 K2', '1000 микрограмм'])(
  'keeps the spaces of "%s", which would not fit a line of large text',
  text => {
    render(<Text>{text}</Text>);

    expect(screen.getByText(text, MATCH_OPTIONS)).toBeOnTheScreen();
  },
);

it('keeps a number with its unit beside a nested Text', () => {
  render(
    <Text>
      <>
        20 mg, <Text>new dose</Text>
      </>
    </Text>,
  );

  expect(screen.getByText('20_mg, new dose', MATCH_OPTIONS)).toBeOnTheScreen();
});
