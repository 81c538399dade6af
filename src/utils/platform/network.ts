import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../../types/platform';
import { onForegroundChange } from '../foreground';
import { stopAll } from '../stopAll';

// NetInfo would otherwise poll a Google host. Our own requests show whether the server answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  subscribe(listener) {
    let last: boolean | undefined;
    return stopAll([
      NetInfo.addEventListener(({ isConnected }) => {
        // Null means "not known yet", which is no reason to refuse a write.
        const online = isConnected !== false;
        if (online !== last) listener((last = online));
      }),
      // NetInfo misses the changes that happen while the app is in the background.
      onForegroundChange((foreground) => foreground && NetInfo.refresh()),
    ]);
  },
};
