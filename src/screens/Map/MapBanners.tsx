import type { ReactElement } from 'react';
import { Banner } from '../../component/ui/Banner';
import { useOffline } from '../../store/connection';
import { useAppSelector } from '../../store/hooks';
import { selectPinsLoadedAt } from '../../store/pins';
import { selectLocationOff } from '../../store/position';
import { formatClock } from '../../utils/formatTime';

interface Props {
  floating: boolean;
  onEnableLocation: () => void;
}

export function MapBanners({ floating, onEnableLocation }: Props): ReactElement {
  const offline = useOffline();
  const loadedAt = useAppSelector(selectPinsLoadedAt);
  const locationOff = useAppSelector(selectLocationOff);
  return (
    <>
      {offline && (
        <Banner
          floating={floating}
          icon="cloud-offline-outline"
          message={loadedAt ? `Offline – data from ${formatClock(loadedAt)}` : 'Offline'}
          detail={loadedAt ? undefined : 'Lines will appear once you are connected.'}
        />
      )}
      {locationOff && (
        <Banner
          floating={floating}
          icon="navigate-outline"
          message="Location off"
          action={{ label: 'Turn on', onPress: onEnableLocation }}
        />
      )}
    </>
  );
}
