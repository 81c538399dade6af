import type { ReactElement } from 'react';
import type { Pin } from '../../../../core/contract/lines';
import { isQuiet } from '../../../../core/rules/asks';
import { useOpenAsks } from '../../../store/asks/selectAsks';
import { AskBanner } from './AskBanner';

interface Props {
  placeId: string;
  lines: Pin[];
  now: number;
}

/** "How long is it now?" for a place that has no fresh report, or that someone has asked about. */
export function PlaceAsk({ placeId, lines, now }: Props): ReactElement | null {
  const ask = useOpenAsks().find((open) => open.placeId === placeId);
  if (!ask && !lines.every((line) => isQuiet(line, now))) return null;
  return <AskBanner key={placeId} question={{ placeId }} ask={ask} />;
}
