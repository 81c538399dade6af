import type { ReactElement } from 'react';
import { WaitBullet } from '../line/WaitBullet';
import { Cluster } from './Cluster';
import { DroppedPin } from './DroppedPin';
import { ForecastBullet } from './ForecastBullet';
import type { Marker } from './marker';
import { UserDot } from './UserDot';

const PIN_SIZE = 44;
export const SELECTED_PIN_SIZE = 56;

/** What a marker looks like on either map. Every face is centred on its place. */
export function MarkerFace({ marker }: { marker: Marker }): ReactElement {
  const size = marker.selected ? SELECTED_PIN_SIZE : PIN_SIZE;
  switch (marker.kind) {
    case 'line':
      return <WaitBullet wait={marker} size={size} />;
    case 'forecast':
      return <ForecastBullet size={size} />;
    case 'cluster':
      return <Cluster count={marker.count} />;
    case 'user':
      return <UserDot />;
    case 'dropped':
      return <DroppedPin />;
  }
}
