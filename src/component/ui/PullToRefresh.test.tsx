import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { PullToRefresh } from './PullToRefresh';

test('a pull spins until the refresh settles, even when it fails', async () => {
  let fail = () => {};
  const refresh = new Promise((_, reject) => (fail = reject));
  render(<PullToRefresh onRefresh={() => refresh} />);
  const control = screen.UNSAFE_getByType(RefreshControl);
  fireEvent(control, 'refresh');
  expect(control.props.refreshing).toBe(true);
  await act(async () => fail());
  expect(control.props.refreshing).toBe(false);
});
