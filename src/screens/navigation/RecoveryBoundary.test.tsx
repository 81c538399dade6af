import { render, screen, userEvent } from '@testing-library/react-native';
import { Text } from '../../component/ui/Text';
import { RecoveryBoundary } from './RecoveryBoundary';

test('a render error shows a way to start again', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  let isBroken = true;
  function Fragile() {
    if (isBroken) throw new Error('broken');
    return <Text>Running</Text>;
  }
  render(
    <RecoveryBoundary>
      <Fragile />
    </RecoveryBoundary>,
  );
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  isBroken = false;
  await userEvent.press(screen.getByRole('button', { name: 'Start again' }));
  expect(screen.getByText('Running')).toBeOnTheScreen();
});
