import type { Pin } from '../../../../core/contract/lines';
import type { Question } from '../../../component/line/QuickAnswers';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectSaves, selectSavesById } from '../../../store/saved/saved';
import { shorterLimit } from '../../../utils/alertLimits';
import { formatWait, shownWait } from '../../../utils/formatWait';
import { setWaitAlert } from '../saving/saveActions';

/** For someone far from the line: saves it with an alert, in one tap. Null if it is short already. */
export function useShorterAlert(pin: Pin): Question | null {
  const dispatch = useAppDispatch();
  // A saved place holds the alert for the line that it shows, which then needs no save of its own.
  const save = useAppSelector(
    (state) =>
      selectSavesById(state)[pin.id] ?? selectSaves(state).find(({ line }) => line?.id === pin.id),
  );
  const setAt = save && !save.muted ? save.alertUnderMin : null;
  const waitMin = shownWait(pin);
  const limit = waitMin !== null && shorterLimit(waitMin, pin.worthUpToMin);
  if (!limit) return null;

  const target = save ?? ({ targetType: 'line', targetId: pin.id, line: pin } as const);
  const under = `under ${formatWait(setAt ?? limit)}`;
  return {
    text: setAt ? `Alert set: ${under}` : `Rather wait ${under}?`,
    answers: [
      {
        label: setAt ? 'Turn the alert off' : "Tell me when it's shorter",
        isMain: !setAt,
        onPress: () => void dispatch(setWaitAlert(target, setAt ? null : limit)),
      },
    ],
  };
}
