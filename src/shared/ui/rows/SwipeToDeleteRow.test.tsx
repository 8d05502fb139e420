import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '../../../../test/support/renderComponent';
import { ItemRow } from './ItemRow';
import { SwipeToDeleteRow } from './SwipeToDeleteRow';

function renderRow() {
  const handlers = { onDelete: jest.fn(), onPress: jest.fn() };
  renderComponent(
    <SwipeToDeleteRow itemKey="1" deleteLabel="Delete Metformin" onDelete={handlers.onDelete}>
      <ItemRow leading={null} title="Metformin" onPress={handlers.onPress} />
    </SwipeToDeleteRow>,
  );
  return { ...handlers, row: screen.getByRole('button', { name: 'Metformin' }) };
}

describe('SwipeToDeleteRow', () => {
  it('offers the delete action on the element that a screen reader focuses', () => {
    const { row } = renderRow();

    expect(row).toHaveProp('accessibilityActions', [{ name: 'delete', label: 'Delete Metformin' }]);
  });

  it('calls onDelete for the delete action', () => {
    const { row, onDelete } = renderRow();

    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });

    expect(onDelete).toHaveBeenCalledTimes(1);
  });

  it('passes a press on to the row', () => {
    const { row, onPress } = renderRow();

    fireEvent.press(row);

    expect(onPress).toHaveBeenCalledTimes(1);
  });
});
