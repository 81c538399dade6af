import { render, screen, userEvent } from '@testing-library/react-native';
import { SKIPPED_TIME } from '../../utils/wallTime';
import { ThemeProvider } from '../theme/ThemeProvider';
import { ClockSheet } from './ClockSheet';

test("a time that New York's clocks skip can't be chosen", async () => {
  const onChoose = jest.fn();
  const time = { initial: '12:30', dayOf: () => '2027-03-14' };
  render(<ClockSheet title="Start" {...time} onChoose={onChoose} onClose={jest.fn()} />, {
    wrapper: ThemeProvider,
  });
  await userEvent.press(screen.getByRole('radio', { name: 'am' }));
  await userEvent.press(screen.getByRole('radio', { name: "2 o'clock" }));
  expect(screen.getByText(SKIPPED_TIME)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Set 2:30 am' })).toBeDisabled();

  await userEvent.press(screen.getByRole('radio', { name: "3 o'clock" }));
  await userEvent.press(screen.getByRole('button', { name: 'Set 3:30 am' }));
  expect(onChoose).toHaveBeenCalledWith(Date.parse('2027-03-14T07:30Z'));
});
