import type { ReactElement } from 'react';
import { View } from 'react-native';
import { messageEditSchema } from '../../../core/contract/chat';
import { LIMITS } from '../../../core/contract/limits';
import { makeStyles } from '../../component/theme/makeStyles';
import { space } from '../../component/theme/tokens';
import { MessageField } from '../../component/ui/MessageField';
import { IconButton } from '../../component/ui/IconButton';
import { Text } from '../../component/ui/Text';
import { FieldError } from '../../component/ui/FieldError';
import { useAppDispatch } from '../../store/hooks';
import { messageQueued } from '../../store/chat/outbox';
import { useUser } from '../../store/session/session';
import { formatCounter } from '../../utils/formatCounter';
import { SuspendedNotice } from '../shared/account/SuspendedNotice';
import { useLeaveGuard } from '../shared/writing/useLeaveGuard';
import { useWrite } from '../shared/writing/useWrite';

interface Props {
  lineId: string;
  text: string;
  onChange: (text: string) => void;
  onSent: () => void;
}

export function Composer({ lineId, text, onChange, onSent }: Props): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isSuspended = useUser()?.suspended;
  const hasText = text.trim() !== '';
  const counter = formatCounter(text, LIMITS.message);
  const { leaveDialog } = useLeaveGuard(hasText && !isSuspended, 'Discard your message?');

  const readDraft = (): { text: string } => messageEditSchema.parse({ text });
  const { run, refusal, clearRefusal } = useWrite(
    async () => {
      dispatch(messageQueued({ lineId, ...readDraft() }));
      onChange('');
      onSent();
    },
    { reason: 'Sign in to send your message', check: readDraft },
  );

  if (isSuspended) return <SuspendedNotice />;
  return (
    <View style={styles.composer}>
      <FieldError message={refusal?.message} />
      <View style={styles.row}>
        <View style={styles.field}>
          <MessageField
            label="Message"
            placeholder="An update, tip or question"
            value={text}
            onSend={() => hasText && run()}
            onChangeText={(typed) => {
              onChange(typed);
              clearRefusal();
            }}
          />
        </View>
        <View style={styles.side}>
          {!!counter && (
            <Text variant="caption" color="muted">
              {counter}
            </Text>
          )}
          <IconButton
            icon="arrow-up"
            label="Send"
            color="onAccent"
            disabled={!hasText}
            style={styles.send}
            onPress={() => run()}
          />
        </View>
      </View>
      {leaveDialog}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  composer: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  field: { flex: 1 },
  side: { alignItems: 'center', gap: space.xs, paddingBottom: 1 },
  send: { backgroundColor: colors.accent },
}));
