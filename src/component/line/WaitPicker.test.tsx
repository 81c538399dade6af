import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { WaitPicker } from './WaitPicker';

function Picker({ from }: { from: number | null }) {
  const [value, setValue] = useState(from);
  return <WaitPicker value={value} onChange={setValue} />;
}

const dial = () => screen.getByRole('slider');
const more = () => screen.getByRole('button', { name: '5 minutes more' });

afterEach(() => jest.useRealTimers());

test('nothing is chosen until a preset or a step is', () => {
  render(<Picker from={null} />);
  expect(dial()).toHaveAccessibilityValue({ text: 'Not chosen' });
  fireEvent.press(screen.getByRole('radio', { name: '45 min' }));
  fireEvent.press(more());
  expect(dial()).toHaveAccessibilityValue({ text: '50 minutes' });
  expect(screen.getByText('Long wait')).toBeOnTheScreen();
});

test('a screen reader can adjust the wait, but not below zero', () => {
  render(<Picker from={5} />);
  const decrement = { nativeEvent: { actionName: 'decrement' } };
  fireEvent(dial(), 'accessibilityAction', decrement);
  fireEvent(dial(), 'accessibilityAction', decrement);
  expect(dial()).toHaveAccessibilityValue({ text: '0 minutes' });
});

test('holding a stepper repeats up to 600 and lets go there', () => {
  jest.useFakeTimers();
  const waitASecond = () => {
    for (let tick = 0; tick < 10; tick++) act(() => jest.advanceTimersByTime(100));
  };
  render(<Picker from={580} />);
  fireEvent(more(), 'longPress');
  waitASecond();
  expect(dial()).toHaveAccessibilityValue({ text: '600 minutes' });

  fireEvent.press(screen.getByRole('radio', { name: '10 min' }));
  waitASecond();
  expect(dial()).toHaveAccessibilityValue({ text: '10 minutes' });
});
