import { type ReactElement, useState } from 'react';
import { shallowEqual } from 'react-redux';
import type { Ask } from '../../../../core/contract/asks';
import { isNearEnoughToReport } from '../../../../core/rules/geo';
import { isLive } from '../../../../core/rules/lineStatus';
import { agePin } from '../../../../core/rules/pinAge';
import { Button } from '../../../component/ui/Button';
import { ButtonPair } from '../../../component/ui/ButtonPair';
import { Text } from '../../../component/ui/Text';
import { useIsOwnAsk } from '../../../store/asks/selectAsks';
import { selectMayStandAnywhere, standAt, usePosition } from '../../../store/device/position';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectMapPins } from '../../../store/lines/selectLines';
import { nearestFirst } from '../places/nearestFirst';
import { startAnswer } from './startAnswer';
import { WhichLineSheet } from './WhichLineSheet';

/** The two answers to "What's that line?": add it, or point to one that is on the map. */
export function SpotAnswers({ ask, now }: { ask: Ask; now: number }): ReactElement {
  const dispatch = useAppDispatch();
  const position = usePosition();
  const mayStand = useAppSelector(selectMayStandAnywhere);
  const isOwn = useIsOwnAsk(ask);
  const [isPointing, setPointing] = useState(false);
  const lines = useAppSelector(
    (state) =>
      selectMapPins(state).filter(
        (pin) => isNearEnoughToReport(pin, ask) && isLive(agePin(pin, now).status),
      ),
    shallowEqual,
  );

  const isNear = position && isNearEnoughToReport(position, ask);
  if (mayStand && !isNear) {
    const stand = (): unknown => dispatch(standAt(ask));
    return <Button compact variant="secondary" label="Stand here to answer" onPress={stand} />;
  }
  // With no position the buttons stay, since each form says how to turn location on.
  if (isNear === false && !isPointing) {
    return (
      <Text variant="meta" color="muted">
        Answers come from people within a few blocks.
      </Text>
    );
  }
  const add = {
    label: 'Add the line',
    variant: isOwn ? 'secondary' : 'primary',
    onPress: () => startAnswer(ask),
  } as const;
  if (lines.length === 0) return <Button compact {...add} />;
  return (
    <>
      <ButtonPair
        secondary={{ label: "It's on the map", onPress: () => setPointing(true) }}
        main={add}
      />
      {isPointing && (
        <WhichLineSheet
          ask={ask}
          lines={nearestFirst(lines, ask)}
          now={now}
          onClose={() => setPointing(false)}
        />
      )}
    </>
  );
}
