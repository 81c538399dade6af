import { AppState, type AppStateStatus } from 'react-native';

/** Sends the app to the background, or brings it back. */
export function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  [...calls].forEach(([event, listener], index) => {
    const isRemoved = results[index]!.value.remove.mock.calls.length > 0;
    if (event === 'change' && !isRemoved) listener(state);
  });
}
