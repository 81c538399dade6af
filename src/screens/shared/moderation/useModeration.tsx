import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import type { ActionName } from '../../../../core/contract/moderation';
import type { Target } from '../../../../core/contract/targets';
import { useGetStandingQuery, useModerateMutation } from '../../../api/moderation';
import { refusalOf } from '../../../api/refusal';
import { FieldError } from '../../../component/ui/FieldError';
import { ListRow } from '../../../component/ui/ListRow';
import { showToast } from '../../../store/device/toasts';
import { useUser } from '../../../store/session/session';
import { Placeholder } from '../loading/Placeholder';
import { ConfirmWrite } from '../writing/ConfirmWrite';
import { useWrite } from '../writing/useWrite';
import { MergeSheet } from './MergeSheet';
import { actionWords } from './words';

interface Moderation {
  /** The actions, for a sheet. */
  rows: ReactElement;
  /** A question about the chosen action. It takes the sheet's place. */
  question?: ReactElement;
}

/** The actions that the server would accept on one item. Only for a moderator does it ask. */
export function useModeration({ targetType, targetId }: Target, onDone: () => void): Moderation {
  const isModerator = useUser()?.role === 'moderator';
  const standing = useGetStandingQuery({ targetType, targetId }, { skip: !isModerator });
  const [asked, setAsked] = useState<ActionName | null>(null);
  const [moderate] = useModerateMutation();
  const subject = standing.currentData && { targetType, targetId, ...standing.currentData };

  async function act(action: ActionName, intoId?: string): Promise<void> {
    await moderate({ action, targetType, targetId, intoId }).unwrap();
    if (subject) showToast(actionWords(action, subject).done);
    onDone();
  }
  const { run, refusal } = useWrite(act);

  if (!subject) {
    const failure = refusalOf(standing.error);
    return {
      rows: (
        <Placeholder
          noun={targetType}
          refusal={failure}
          heights={[48, 48, 48]}
          onRetry={standing.refetch}
        />
      ),
    };
  }
  const { actions } = subject;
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
