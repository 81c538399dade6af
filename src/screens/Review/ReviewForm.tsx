import { type ReactElement, useState } from 'react';
import type { LineDetail, Pin } from '../../../core/contract/lines';
import { nameLine } from '../../../core/rules/lineName';
import { Banner } from '../../component/ui/Banner';
import { Button } from '../../component/ui/Button';
import { FieldError } from '../../component/ui/FieldError';
import { IconButton } from '../../component/ui/IconButton';
import { Screen } from '../../component/ui/Screen';
import { SignBand } from '../../component/ui/SignBand';
import { ToggleRow } from '../../component/ui/ToggleRow';
import { useAppDispatch } from '../../store/hooks';
import {
  draftReview,
  dropReviewDraft,
  type ReviewDraft,
  useReviewDraft,
} from '../../store/reviews/reviewDrafts';
import { DeleteReview } from '../shared/reviews/DeleteReview';
import { errorsOf, formFor, hasAnswers } from './draft';
import { NotEligibleNotice, WaysToQualify } from './NotEligible';
import { ReviewFields } from './ReviewFields';
import { useSendReview } from './useSendReview';
import { useTimedWait } from './useTimedWait';

interface Props {
  pin: Pin;
  /** Null for a guest, after a session has expired, and offline. */
  viewer: LineDetail['viewer'];
  onLeave: () => void;
}

export function ReviewForm({ pin, viewer, onLeave }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const stored = useReviewDraft(pin.id);
  const posted = viewer?.review;
  const own = (viewer ? posted : stored?.editing) ?? null;
  const { timedMin, isRunning } = useTimedWait(pin.id);
  const draft = formFor(own, { ...stored, timedMin });
  const [restored, setRestored] = useState(hasAnswers(stored));
  const [deleting, setDeleting] = useState(false);
  const [sentText, setSentText] = useState<string>();
  const [saysThrough, setSaysThrough] = useState<boolean>();
  // An edit is about an earlier visit, unless it gives a new wait.
  const isThrough =
    saysThrough ?? (!own || own.id === stored?.postedId || stored?.wait !== undefined);
  const { run, busy, refusal } = useSendReview(pin.id, own, onLeave);

  // Only someone who could review has a draft, so an expired session does not lock it.
  const locked = viewer ? !viewer.canReview && !own : !stored;
  // After one refusal, each error goes as soon as its answer is put right.
  const errors = refusal?.fields ? errorsOf(draft) : {};
  // Only the server checks the wording, so its error stays until the text changes.
  if (refusal?.fields?.text && draft.text === sentText) errors.text = refusal.fields.text;

  function change(answers: Partial<ReviewDraft>): void {
    const text = stored?.text === undefined ? {} : { text: draft.text };
    dispatch(draftReview(pin.id, { ...text, ...answers, ...(own && { editing: own }) }));
  }
  function send(): void {
    setSentText(draft.text);
    void run(draft, isThrough);
  }
  function discard(): void {
    dispatch(dropReviewDraft(pin.id));
    setRestored(false);
  }

  const header = (
    <SignBand
      title={own ? 'Your review' : 'Review'}
      subtitle={nameLine(pin)}
      onBack={onLeave}
      actions={
        posted && (
          <IconButton
            icon="trash-outline"
            label="Delete review"
            color="onSign"
            onPress={() => setDeleting(true)}
          />
        )
      }
    />
  );
  const submit = (
    <>
      {Object.keys(errors).length > 0 && <FieldError message="Check the answers marked above" />}
      {refusal && !refusal.fields && (
        <Banner
          tone="danger"
          message={refusal.message}
          detail={
            refusal.code === 'ALREADY_REVIEWED'
              ? 'Your draft is now added to that review. Check it, then save.'
              : 'Your draft is kept.'
          }
        />
      )}
      {isRunning && (
        <ToggleRow
          compact
          label="I'm through, so stop my timer"
          value={isThrough}
          onChange={setSaysThrough}
        />
      )}
      <Button label={own ? 'Save changes' : 'Post review'} busy={busy} onPress={send} />
    </>
  );
  return (
    <Screen
      testID="review-form"
      header={header}
      footer={locked ? <WaysToQualify line={pin} /> : submit}
    >
      {locked && <NotEligibleNotice isInLine={isRunning} />}
      {posted?.hidden && (
        <Banner tone="danger" message="Hidden by a moderator" detail="Only you can see it." />
      )}
      {restored && !locked && (
        <Banner
          tone="info"
          icon="document-text-outline"
          message={own ? 'You have unsaved changes' : 'Your draft, not yet posted'}
          action={{ label: 'Discard', onPress: discard }}
        />
      )}
      <ReviewFields
        draft={draft}
        errors={errors}
        timedMin={timedMin}
        disabled={locked}
        onChange={change}
      />
      {posted && deleting && (
        <DeleteReview review={posted} onDeleted={onLeave} onClose={() => setDeleting(false)} />
      )}
    </Screen>
  );
}
