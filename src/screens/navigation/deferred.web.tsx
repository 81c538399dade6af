import { type ComponentType, type ReactElement, useEffect, useState } from 'react';
import { LoadFailed } from '../../component/ui/LoadFailed';
import { Screen } from '../../component/ui/Screen';
import { SignBand } from '../../component/ui/SignBand';
import type { LaterScreens } from './laterScreens';

type AnyScreen = ComponentType<object>;

/** A browser remembers a failed import, and the server may hold a newer build by now. */
function NotLoaded(): ReactElement {
  return (
    <Screen header={<SignBand title="Service change" onBack={() => history.back()} />}>
      <LoadFailed message="This screen could not be loaded" onRetry={() => location.reload()} />
    </Screen>
  );
}

/** Not React's `lazy`, which holds back what has loaded until its fallback has shown for 300 ms. */
function fetchedOnFirstUse(
  load: () => Promise<unknown>,
  cameWithOthers?: () => unknown,
): () => AnyScreen {
  let known: AnyScreen | undefined;
  function Deferred(props: object): ReactElement | null {
    const [Loaded, setLoaded] = useState(
      () => known ?? (cameWithOthers?.() as AnyScreen | undefined),
    );
    useEffect(() => {
      void load()
        .catch(() => NotLoaded)
        .then((screen) => setLoaded(() => (known = screen as AnyScreen)));
    }, []);
    return Loaded ? <Loaded {...props} /> : null;
  }
  return () => Deferred;
}

let fetched: LaterScreens | undefined;

async function fetchScreen(name: keyof LaterScreens): Promise<unknown> {
  fetched = (await import('./laterScreens')).laterScreens;
  return fetched[name];
}

const screens = new Map<keyof LaterScreens, () => AnyScreen>();

/** The same name gives the same component, so that a navigator's render never resets its screens. */
export function deferred(name: keyof LaterScreens): () => AnyScreen {
  const getScreen =
    screens.get(name) ??
    fetchedOnFirstUse(
      () => fetchScreen(name),
      () => fetched?.[name],
    );
  screens.set(name, getScreen);
  return getScreen;
}

export const getItineraryScreen = fetchedOnFirstUse(
  async () => (await import('../ItineraryDetail/ItineraryDetailScreen')).ItineraryDetailScreen,
);
