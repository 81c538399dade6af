import type { ReactElement } from 'react';
import type { Pin } from '../../../../core/contract/lines';
import { QuickAnswers } from '../../../component/line/QuickAnswers';
import type { Action } from '../../../component/ui/Button';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectSavesById } from '../../../store/saved/saved';
import { setWaitAlert } from '../saving/saveActions';

interface Props {
  pin: Pin;
  limit: number;
  report: Action;
}

/** For someone far from the line: saves it with an alert, in one tap. */
export function ShorterAlert({ pin, limit, report }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const setAt = useAppSelector((state) => {
    const save = selectSavesById(state)[pin.id];
    return save && !save.muted ? save.alertUnderMin : null;
  });
  const target = { targetType: 'line', targetId: pin.id, line: pin } as const;
  return (
    <QuickAnswers
      question={setAt ? `Alert set: under ${setAt} min` : `Rather wait under ${limit} min?`}
      aside={report}
      answers={[
        {
          label: setAt ? 'Turn the alert off' : "Tell me when it's shorter",
          isMain: !setAt,
          onPress: () => void dispatch(setWaitAlert(target, setAt ? null : limit)),
        },
      ]}
    />
  );
}
