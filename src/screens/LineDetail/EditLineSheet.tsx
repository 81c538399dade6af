import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { invalidFields } from '../../../core/contract/errors';
import { type LineDetail, lineEditSchema } from '../../../core/contract/lines';
import { useEditLineMutation } from '../../api/lines';
import type { ApiRefusal } from '../../api/refusal';
import { LineFields, type LineWords } from '../../component/line/LineFields';
import { Banner } from '../../component/ui/Banner';
import { Button } from '../../component/ui/Button';
import { showToast } from '../../store/device/toasts';
import { useAppDispatch } from '../../store/hooks';
import { locateNear } from '../shared/lines/locateNear';
import { type PlaceChoice, pointOf, toWhere } from '../shared/places/placeChoice';
import { PlacePicker } from '../shared/places/PlacePicker';
import { changesTo } from '../shared/writing/changesTo';
import { useWrite } from '../shared/writing/useWrite';
import { WriteSheet } from '../shared/writing/WriteSheet';

interface Props {
  line: LineDetail;
  onClose: () => void;
}

function explain({ code, message, candidates }: ApiRefusal): string {
  if (code === 'TOO_FAR') return 'You need to be near the new place to move the line there';
  return candidates?.[0] ? `"${candidates[0].title}" is already there` : message;
}

export function EditLineSheet({ line, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  // Changes are told from the line as it was when the sheet opened, so that none undoes a newer edit.
  const [opened] = useState(line);
  const { title, category, description } = opened;
  const saved = { title, category, description: description ?? '' };
  const [draft, setDraft] = useState<LineWords>(saved);
  const [where, setWhere] = useState<PlaceChoice | null>({ place: line.place });
  const isMoved = !where || toWhere(where).placeId !== opened.place.id;
  const [editLine] = useEditLineMutation();
  const { run, busy, refusal, clearRefusal } = useWrite(async (notDuplicate?: true) => {
    if (!where) throw invalidFields({ place: 'Choose a place' });
    const edit = changesTo(opened, lineEditSchema.parse({ ...draft, ...toWhere(where) }));
    // With no position, the server goes by where the owner last reported from.
    const here = isMoved ? await dispatch(locateNear(pointOf(where))).catch(() => null) : null;
    await editLine({ lineId: line.id, ...edit, ...here, notDuplicate }).unwrap();
    showToast('Changes saved');
    onClose();
  });
  function choosePlace(choice: PlaceChoice | null): void {
    setWhere(choice);
    clearRefusal();
  }
  return (
    <WriteSheet
      visible={useIsFocused()}
      title="Edit line"
      dirty={isMoved || !shallowEqual(draft, saved)}
      onClose={onClose}
      footer={
        <>
          {refusal && !refusal.fields && (
            <Banner
              tone="danger"
              message={explain(refusal)}
              action={refusal.candidates && { label: 'Move it anyway', onPress: () => run(true) }}
            />
          )}
          <Button label="Save changes" busy={busy} onPress={() => run()} />
        </>
      }
    >
      {(line.viewer?.canMove || isMoved) && (
        <PlacePicker value={where} onChange={choosePlace} errors={refusal?.fields} />
      )}
      <LineFields
        value={draft}
        errors={refusal?.fields}
        onChange={(change) => setDraft({ ...draft, ...change })}
      />
    </WriteSheet>
  );
}
