import type { ReactElement } from 'react';
import { AskBullet } from '../ask/AskBullet';
import { WaitBullet } from '../line/WaitBullet';
import { Cluster } from './Cluster';
import { DroppedPin } from './DroppedPin';
import { ForecastBullet } from './ForecastBullet';
import { type Marker, pinSize } from './marker';
import { PlaceDot } from './PlaceDot';
import { UserDot } from './UserDot';

/** What a marker looks like on either map. Every face is centred on its place. */
export function MarkerFace({ marker }: { marker: Marker }): ReactElement {
  const size = pinSize(marker);
  switch (marker.kind) {
    case 'line':
      return <WaitBullet wait={marker} size={size} />;
    case 'forecast':
      return <ForecastBullet size={size} />;
    case 'ask':
      return <AskBullet size={size} />;
    case 'cluster':
      return <Cluster count={marker.count} span={marker.span} />;
    case 'place':
      return <PlaceDot />;
    case 'user':
      return <UserDot />;
    case 'dropped':
      return <DroppedPin />;
  }
}
