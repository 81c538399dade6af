import { render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../../App';
import { device } from '../../utils/testing/nativeModules/device';
import { press, restartApp, setUpApp } from '../testing/renderApp';

setUpApp();

test('three cards lead to the location prompt and the map, once', async () => {
  render(<App />);
  for (const title of ["What's that line for?", 'Know before you go']) {
    expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
    await press('Next');
  }
  expect(screen.getByRole('heading', { name: 'In line? Pass it on' })).toBeOnTheScreen();
  expect(device.permissions.location).toBe('undetermined');

  await press('Show lines near me');
  await waitFor(() => expect(device.permissions.location).toBe('granted'));

  await restartApp();
  expect(await screen.findByText('Search places')).toBeOnTheScreen();
});

test('skipping still asks for location, and a refusal shows on the map', async () => {
  device.answers.location = 'blocked';
  render(<App />);
  await press('Skip');
  expect(await screen.findByText('Location off')).toBeOnTheScreen();
});
