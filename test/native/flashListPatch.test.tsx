import { FlashList } from '@shopify/flash-list';
import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

function Cell(props) {
  return <View {...props} testID={`cell${props.index}`} />;
}

function List({ rows }) {
  return <FlashList data={rows} renderItem={() => null} CellRendererComponent={Cell} />;
}

it('ignores a late layout event of a deleted row', async () => {
  render(<List rows={['first', 'second']} />);
  const { onLayout } = (await screen.findByTestId('cell1')).props;

  screen.rerender(<List rows={['first']} />);

  expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 80 } } })).not.toThrow();
});
