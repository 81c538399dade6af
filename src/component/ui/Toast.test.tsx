import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Toast } from './Toast';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function showUndo() {
  const [undo, onDismiss] = [jest.fn(), jest.fn()];
  render(
    <Toast message="Removed" action={{ label: 'Undo', onPress: undo }} onDismiss={onDismiss} />,
  );
  await act(() => jest.advanceTimersByTimeAsync(5999));
  return { undo, onDismiss };
}

test('an action stays on offer for six seconds', async () => {
  const { undo, onDismiss } = await showUndo();
  expect(onDismiss).not.toHaveBeenCalled();
  act(() => jest.advanceTimersByTime(1));
  expect(onDismiss).toHaveBeenCalledTimes(1);
  expect(undo).not.toHaveBeenCalled();
});

test('taking the action dismisses the toast', async () => {
  const { undo, onDismiss } = await showUndo();
  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  expect(undo).toHaveBeenCalledTimes(1);
  expect(onDismiss).toHaveBeenCalledTimes(1);
});
