import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { FORMER_USER } from '../../../../core/contract/account';
import {
  FLAG_REASONS,
  type FlagReason,
  newBlockSchema,
  type NewFlag,
  newFlagSchema,
  PLACE_ONLY_REASONS,
} from '../../../../core/contract/moderation';
import type { Target } from '../../../../core/contract/targets';
import { useBlockAuthorMutation } from '../../../api/blocks';
import { useFlagMutation } from '../../../api/moderation';
import { Button } from '../../../component/ui/Button';
import { ChipRow } from '../../../component/ui/ChipRow';
import { Excerpt } from '../../../component/ui/Excerpt';
import { FieldError } from '../../../component/ui/FieldError';
import { ListRow } from '../../../component/ui/ListRow';
import { SectionHeading } from '../../../component/ui/SectionHeading';
import { useUser } from '../../../store/session/session';
import { showToast } from '../../../store/device/toasts';
import { ConfirmWrite } from '../writing/ConfirmWrite';
import { useModeration } from './useModeration';
import { reasonLabels } from './words';
import { useWrite } from '../writing/useWrite';
import { WriteSheet } from '../writing/WriteSheet';

const PLACE_REASONS = [...PLACE_ONLY_REASONS, 'duplicate', 'offensive'] as const;

interface Props {
  target: Target;
  /** With it, the author of a message, review or report can be blocked. */
  authorName?: string;
  /** What is being flagged, in its own words. */
  excerpt?: string;
  onClose: () => void;
}

/** What can be done about someone else's post: flag it, block its author, or moderate it. */
export function FlagSheet({ target, authorName, excerpt, onClose }: Props): ReactElement {
  const focused = useIsFocused();
  const isModerator = useUser()?.role === 'moderator';
  const moderation = useModeration(target, onClose);
  const [reason, setReason] = useState<FlagReason | null>(null);
  const [blocking, setBlocking] = useState(false);
  const [flag] = useFlagMutation();
  const [blockAuthor] = useBlockAuthorMutation();

  const readFlag = (): NewFlag => newFlagSchema.parse({ ...target, reason });
  const { run, busy, refusal, clearRefusal } = useWrite(
    async () => {
      const { alreadyDecided } = await flag(readFlag()).unwrap();
      showToast(
        alreadyDecided
          ? 'A moderator has already looked at your earlier flag'
          : 'Flagged. A moderator will take a look',
      );
      onClose();
    },
    { reason: `Sign in to flag this ${target.targetType}`, check: readFlag },
  );

  async function block(): Promise<void> {
    const { displayName } = await blockAuthor(target).unwrap();
    showToast(`${displayName} is blocked`);
    onClose();
  }

  if (moderation.question) return moderation.question;
  if (blocking) {
    return (
      <ConfirmWrite
        title={`Block ${authorName}?`}
        message="You will not see their messages, reviews or notes. They are not told, and you can unblock them from your profile."
        confirmLabel="Block"
        action={block}
        onClose={() => setBlocking(false)}
      />
    );
  }
  const reasons = target.targetType === 'place' ? PLACE_REASONS : FLAG_REASONS;
  const canBlock =
    !!authorName && authorName !== FORMER_USER && newBlockSchema.safeParse(target).success;
  return (
    <WriteSheet
      visible={focused}
      title={`Flag this ${target.targetType}`}
      subtitle="Only moderators see flags"
      onClose={onClose}
    >
      {!!excerpt && <Excerpt text={excerpt} lines={3} />}
      <ChipRow
        wrap
        label="Reason"
        options={reasons.map((value) => ({ value, label: reasonLabels[value] }))}
        value={reason}
        onChange={(chosen) => {
          setReason(chosen);
          clearRefusal();
        }}
      />
      <FieldError message={refusal?.message} />
      <Button compact label="Send flag" busy={busy} onPress={() => run()} />
      {canBlock && (
        <ListRow
          last
          icon="ban-outline"
          title={`Block ${authorName}`}
          trailing={null}
          onPress={() => setBlocking(true)}
        />
      )}
      {isModerator && (
        <View>
          <SectionHeading title="As a moderator" />
          {moderation.rows}
        </View>
      )}
    </WriteSheet>
  );
}
