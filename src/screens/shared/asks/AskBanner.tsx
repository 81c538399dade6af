import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { Ask, NewAsk } from '../../../../core/contract/asks';
import { isAboutSpot } from '../../../../core/rules/asks';
import { useWithdrawAskMutation } from '../../../api/asks';
import { space } from '../../../component/theme/tokens';
import { Banner } from '../../../component/ui/Banner';
import type { Action } from '../../../component/ui/Button';
import { DoubleTapGuard } from '../../../component/ui/DoubleTapGuard';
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
  style?: ViewStyle;
}

/** Where a question stands for this user, who can ask it, join it, answer it or stop asking. */
export function AskBanner({ question, ask, style }: Props): ReactElement {
  const isOwn = useIsOwnAsk(ask);
  const canAnswer = useCanAnswer();
  const [withdrawAsk] = useWithdrawAskMutation();
  const asking = useSendAsk(() => question);
  const stopping = useWrite((id: string) => withdrawAsk(id).unwrap());

  function describe(): { message: string; detail: string; action: Action } {
    const onPress = (): void => void asking.run();
    if (!ask) {
      const detail = 'Someone there can tell you';
      return {
        message: HOW_LONG,
        detail,
        action: { label: asking.busy ? 'Asking…' : 'Ask', onPress },
      };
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
    <View style={[styles.stack, style]}>
      <Banner tone="info" icon="help-circle-outline" {...describe()} />
      <FieldError message={(isOwn ? stopping : asking).refusal?.message} />
      <DoubleTapGuard layoutKey={isOwn} />
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: space.xs } });
