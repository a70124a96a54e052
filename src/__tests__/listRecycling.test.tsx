import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { SwipeToDelete } from '../components/documents/SwipeToDelete';
import { RowGroupCell } from '../components/primitives/Card';

jest.useFakeTimers();

function createRow(rowId: string) {
  return (
    <SwipeToDelete rowId={rowId} accessibilityLabel={`Delete ${rowId}`} onDelete={jest.fn()}>
      {() => <Text>{rowId}</Text>}
    </SwipeToDelete>
  );
}

test('a cell that becomes the only row keeps explicit edge widths', () => {
  render(<RowGroupCell isFirst={false} isLast={false} />);
  screen.rerender(<RowGroupCell isFirst isLast />);

  expect(screen.root).toHaveStyle({ borderTopWidth: 1, borderBottomWidth: 1 });
});

test('a swiped row is closed when it scrolls back into its recycled view', async () => {
  render(createRow('Will'));
  fireEvent(screen.getByText('Will'), 'swipeableOpenStartDrag');
  expect(screen.getByLabelText('Delete Will')).toBeOnTheScreen();

  screen.rerender(createRow('Trust'));
  await act(() => jest.advanceTimersByTimeAsync(2000));
  screen.rerender(createRow('Will'));

  expect(screen.queryByLabelText('Delete Will')).not.toBeOnTheScreen();
});
