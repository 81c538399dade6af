import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Ask } from '../../../../core/contract/asks';
import type { Pin } from '../../../../core/contract/lines';
import { useAnswerAskMutation } from '../../../api/asks';
import { Banner } from '../../../component/ui/Banner';
import { showToast } from '../../../store/device/toasts';
import { useAppDispatch } from '../../../store/hooks';
import { haptics } from '../../../utils/platform/haptics';
import { LiveLineRow } from '../lines/LiveLineRow';
import { checkGuestIsNear, locateNear } from '../lines/locateNear';
import { NotNear } from '../lines/NotNear';
import { useWrite } from '../writing/useWrite';
import { WriteSheet } from '../writing/WriteSheet';

const LINES_SHOWN = 8;

interface Props {
  ask: Ask;
  /** The live lines around it, nearest first. */
  lines: Pin[];
  now: number;
  onClose: () => void;
}

export function WhichLineSheet({ ask, lines, now, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const [answerAsk] = useAnswerAskMutation();
  const { run, refusal } = useWrite(
    async (line: Pin) => {
      const here = await dispatch(locateNear(ask));
      await answerAsk({ askId: ask.id, lineId: line.id, ...here }).unwrap();
      haptics.success();
      showToast('Thanks. Everyone who asked has been told');
    },
    { reason: 'Sign in to answer', check: () => dispatch(checkGuestIsNear(ask)) },
  );
  const shown = lines.slice(0, LINES_SHOWN);
  return (
    <WriteSheet
      visible={useIsFocused()}
      title="Which line is it?"
      subtitle="Everyone who asked is told at once."
      onClose={onClose}
    >
      <NotNear target={ask} />
      {refusal && refusal.code !== 'TOO_FAR' && <Banner tone="danger" message={refusal.message} />}
      <View>
        {shown.map((line) => (
          <LiveLineRow
            readOnly
            key={line.id}
            line={line}
            now={now}
            last={line === shown.at(-1)}
            onPress={run}
          />
        ))}
      </View>
    </WriteSheet>
  );
}
