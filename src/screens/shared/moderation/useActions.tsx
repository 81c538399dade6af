import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import type { ActionName, ModerationAction } from '../../../../core/contract/moderation';
import type { Point } from '../../../../core/rules/geo';
import { useModerateMutation } from '../../../api/moderation';
import { FieldError } from '../../../component/ui/FieldError';
import { ListRow } from '../../../component/ui/ListRow';
import { showToast } from '../../../store/device/toasts';
import { ConfirmWrite } from '../writing/ConfirmWrite';
import { useWrite } from '../writing/useWrite';
import { MergePlaceSheet } from './MergePlaceSheet';
import { MergeSheet } from './MergeSheet';
import { MovePlaceSheet } from './MovePlaceSheet';
import { actionWords, type Subject } from './words';

export interface Actions {
  /** For a sheet. */
  rows: ReactElement;
  /** A question about the chosen action. It takes the sheet's place. */
  question?: ReactElement;
}

/** A moderator's actions on an item and its author, or on one of those who flagged it. */
export function useActions(subject: Subject, onDone: () => void): Actions {
  const [asked, setAsked] = useState<ActionName | null>(null);
  const [moderate] = useModerateMutation();
  const { targetType, targetId, flagId, actions } = subject;

  async function act(
    action: ActionName,
    where?: Pick<ModerationAction, 'intoId' | 'to'>,
  ): Promise<void> {
    await moderate({ action, targetType, targetId, flagId, ...where }).unwrap();
    showToast(actionWords(action, subject).done);
    onDone();
  }
  const { run, refusal } = useWrite(act);

  const rows = (
    <View>
      {actions.map((action, index) => {
        const { label, icon, confirm } = actionWords(action, subject);
        const hasSheet = action === 'merge' || action === 'move';
        return (
          <ListRow
            key={action}
            title={label}
            icon={icon}
            danger={!!confirm}
            trailing={hasSheet ? undefined : null}
            last={index === actions.length - 1}
            onPress={() => (confirm || hasSheet ? setAsked(action) : run(action))}
          />
        );
      })}
      <FieldError message={refusal?.message} />
    </View>
  );

  const goBack = (): void => setAsked(null);
  if (!asked) return { rows };
  if (asked === 'merge') {
    const merge = (intoId: string): Promise<void> => act('merge', { intoId });
    const sheet = { merge, onClose: goBack };
    const question =
      targetType === 'place' ? (
        <MergePlaceSheet placeId={targetId} {...sheet} />
      ) : (
        <MergeSheet lineId={targetId} {...sheet} />
      );
    return { rows, question };
  }
  if (asked === 'move') {
    const move = (to: Point): Promise<void> => act('move', { to });
    return { rows, question: <MovePlaceSheet placeId={targetId} move={move} onClose={goBack} /> };
  }
  const { label, confirm } = actionWords(asked, subject);
  const question = confirm && (
    <ConfirmWrite
      title={`${label}?`}
      message={confirm.warning}
      confirmLabel={confirm.verb}
      action={() => act(asked)}
      onClose={goBack}
    />
  );
  return { rows, question };
}
