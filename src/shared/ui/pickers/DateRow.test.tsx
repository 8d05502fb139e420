import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '../../../../test/support/renderComponent';
import { ContentHiddenContext } from '../layout/ContentHiddenContext';
import { DateRow } from './DateRow';

describe('DateRow', () => {
  it.each([
    [{}, '2027-02-01'],
    [{ minimumDate: '2027-03-10' }, '2027-03-10'],
    [{ maximumDate: '2027-01-20' }, '2027-01-20'],
  ])('starts without a value on the date nearest to today within %j', (limits, expectedDate) => {
    const onChange = jest.fn();
    renderComponent(<DateRow {...limits} title="Ends" value={null} onChange={onChange} />);
    fireEvent.press(screen.getByRole('button', { name: 'Ends' }));

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onChange).toHaveBeenCalledWith(expectedDate);
  });

  it('mounts no picker while the content is hidden', () => {
    renderComponent(
      <ContentHiddenContext value>
        <DateRow title="Ends" value={null} onChange={jest.fn()} />
      </ContentHiddenContext>,
    );

    fireEvent.press(screen.getByRole('button', { name: 'Ends' }));

    expect(screen.queryByRole('button', { name: 'Done' })).toBeNull();
  });
});
