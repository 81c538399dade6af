import type { ReactElement } from 'react';
import type { Ask, NewAsk } from '../../../../core/contract/asks';
import { isAboutSpot } from '../../../../core/rules/asks';
import { useWithdrawAskMutation } from '../../../api/asks';
import { Banner } from '../../../component/ui/Banner';
import type { Action } from '../../../component/ui/Button';
import { FieldError } from '../../../component/ui/FieldError';
import { useIsOwnAsk } from '../../../store/asks/selectAsks';
import { formatAskers, formatOwnAsk, HOW_LONG } from '../../../utils/formatAsk';
import { useWrite } from '../writing/useWrite';
import { startAnswer } from './startAnswer';
import { useCanAnswer } from './useCanAnswer';
import { useSendAsk } from './useSendAsk';

interface Props {
  question: NewAsk;
  /** The open ask that puts it, if anyone has. */
  ask: Ask | undefined;
}

/** Where a question stands for this user, who can ask it, join it, answer it or stop asking. */
export function AskBanner({ question, ask }: Props): ReactElement {
  const isOwn = useIsOwnAsk(ask);
  const canAnswer = useCanAnswer();
  const [withdrawAsk] = useWithdrawAskMutation();
  const asking = useSendAsk(() => question);
  const stopping = useWrite((id: string) => withdrawAsk(id).unwrap());

  function describe(): { message: string; detail: string; action: Action } {
    const onPress = (): void => void asking.run();
    if (!ask) {
      const detail = 'Ask whoever is there, without your name';
      return { message: HOW_LONG, detail, action: { label: 'Ask', onPress } };
    }
    const topic = isAboutSpot(ask) ? '' : ' how long it is';
    if (isOwn) {
      return {
        message: formatOwnAsk(ask) + topic,
        detail: "We'll tell you the answer",
        action: { label: 'Stop asking', onPress: () => void stopping.run(ask.id) },
      };
    }
    const message = formatAskers(ask) + topic;
    // A spot's card has its own buttons for answering, and a passer-by may be wondering too.
    if (isAboutSpot(ask) || !canAnswer(ask))
      return { message, detail: 'No answer yet', action: { label: 'Tell me too', onPress } };
    return {
      message,
      detail: 'Your report tells them',
      action: { label: 'Answer', onPress: () => startAnswer(ask) },
    };
  }

  return (
    <>
      <Banner tone="info" icon="help-circle-outline" {...describe()} />
      <FieldError message={(isOwn ? stopping : asking).refusal?.message} />
    </>
  );
}
