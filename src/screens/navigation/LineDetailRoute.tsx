import type { ReactElement } from 'react';
import type { ScreenProps } from '../../types/navigation';
import { LineDetailScreen } from '../LineDetail/LineDetailScreen';
import { BesideMap } from '../Map/BesideMap';

/** A pin beside the page opens its line in the same panel, so Back still leads to where it began. */
export function LineDetailRoute(props: ScreenProps<'LineDetail'>): ReactElement {
  const { lineId } = props.route.params;
  return (
    <BesideMap
      lineId={lineId}
      onChoose={(chosen) => props.navigation.setParams({ lineId: chosen, usualAt: undefined })}
    >
      <LineDetailScreen key={lineId} {...props} />
    </BesideMap>
  );
}
