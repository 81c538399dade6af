import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import type { Pin } from '../../../../core/contract/lines';
import { isQuiet } from '../../../../core/rules/asks';
import { useAskOnLine } from '../../../store/asks/selectAsks';
import { AskBanner } from './AskBanner';

interface Props {
  pin: Pin;
  now: number;
  style?: ViewStyle;
}

/** "How long is it now?" for a line that has gone quiet, or that someone has asked about. */
export function LineAsk({ pin, now, style }: Props): ReactElement | null {
  const ask = useAskOnLine(pin.id);
  if (!ask && !isQuiet(pin, now)) return null;
  return <AskBanner key={pin.id} question={{ lineId: pin.id }} ask={ask} style={style} />;
}
