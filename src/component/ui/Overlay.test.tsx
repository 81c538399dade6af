import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Modal, Platform } from 'react-native';
import { Dialog } from './Dialog';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** Android's Back key, or VoiceOver's escape gesture on iOS. */
function goBack() {
  if (Platform.OS === 'ios') return fireEvent(screen.getByTestId('scrim'), 'accessibilityEscape');
  const [modal] = screen.UNSAFE_queryAllByType(Modal);
  if (modal) return fireEvent(modal, 'requestClose');
  act(() => void jest.mocked(BackHandler.addEventListener).mock.lastCall![1]({} as never));
}

beforeEach(() => jest.spyOn(BackHandler, 'addEventListener'));

test.each([false, true])('Back closes a sheet (as a route: %s)', async (asScreen) => {
  const onClose = jest.fn();
  const sheet = (dirty: boolean) => (
    <Sheet title="Note" {...{ asScreen, dirty, onClose }}>
      <Text>Moving fast</Text>
    </Sheet>
  );
  render(sheet(true));
  goBack();
  await screen.findByText('Discard your changes?');
  expect(onClose).not.toHaveBeenCalled();

  screen.rerender(sheet(false));
  goBack();
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('Back cancels a dialog, which is no view controller on iOS and gone when hidden', () => {
  const [onConfirm, onCancel] = [jest.fn(), jest.fn()];
  const dialog = (visible: boolean) => (
    <Dialog title="Delete?" confirmLabel="Delete" {...{ visible, onConfirm, onCancel }} />
  );
  render(dialog(true));
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
  goBack();
  expect([onCancel.mock.calls.length, onConfirm.mock.calls.length]).toEqual([1, 0]);

  screen.rerender(dialog(false));
  expect(screen.queryByText('Delete?')).toBeNull();
});
