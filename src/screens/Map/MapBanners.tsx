import type { ReactElement } from 'react';
import { Banner } from '../../component/ui/Banner';
import { useOffline } from '../../store/connection/connection';
import { useAppSelector } from '../../store/hooks';
import { selectMapLoadedAt } from '../../store/lines/selectLines';
import { selectLocationOff } from '../../store/device/position';
import { OfflineBanner } from '../shared/loading/OfflineBanner';

interface Props {
  floating: boolean;
  onEnableLocation: () => void;
}

export function MapBanners({ floating, onEnableLocation }: Props): ReactElement {
  const offline = useOffline();
  const loadedAt = useAppSelector(selectMapLoadedAt);
  const locationOff = useAppSelector(selectLocationOff);
  return (
    <>
      {offline && <OfflineBanner floating={floating} loadedAt={loadedAt} />}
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
