import type { ReactElement } from 'react';
import type { Pin } from '../../../../core/contract/lines';
import { IconButton } from '../../../component/ui/IconButton';
import { shareLine } from './shareLine';

/** For the actions of a SignBand. */
export function ShareButton({ line }: { line: Pin }): ReactElement {
  return (
    <IconButton icon="share-outline" label="Share" color="onSign" onPress={() => shareLine(line)} />
  );
}
