import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import type { ActionName } from '../../../../core/contract/moderation';
import { useModerateMutation } from '../../../api/moderation';
import { FieldError } from '../../../component/ui/FieldError';
import { ListRow } from '../../../component/ui/ListRow';
import { showToast } from '../../../store/device/toasts';
import { ConfirmWrite } from '../writing/ConfirmWrite';
import { useWrite } from '../writing/useWrite';
import { MergeSheet } from './MergeSheet';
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

  async function act(action: ActionName, intoId?: string): Promise<void> {
    await moderate({ action, targetType, targetId, flagId, intoId }).unwrap();
    showToast(actionWords(action, subject).done);
    onDone();
  }
  const { run, refusal } = useWrite(act);

  const rows = (
    <View>
      {actions.map((action, index) => {
        const { label, icon, confirm } = actionWords(action, subject);
        return (
          <ListRow
            key={action}
            title={label}
            icon={icon}
            danger={!!confirm}
            trailing={action === 'merge' ? undefined : null}
            last={index === actions.length - 1}
            onPress={() => (confirm || action === 'merge' ? setAsked(action) : run(action))}
          />
        );
      })}
      <FieldError message={refusal?.message} />
    </View>
  );

  const goBack = (): void => setAsked(null);
  if (!asked) return { rows };
  if (asked === 'merge') {
    const merge = (intoId: string): Promise<void> => act('merge', intoId);
    return { rows, question: <MergeSheet lineId={targetId} merge={merge} onClose={goBack} /> };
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
