import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { invalidFields } from '../../../core/contract/errors';
import { type LineDetail, lineEditSchema } from '../../../core/contract/lines';
import { useEditLineMutation } from '../../api/lines';
import { LineFields, type LineWords } from '../../component/line/LineFields';
import { Banner } from '../../component/ui/Banner';
import { Button } from '../../component/ui/Button';
import { showToast } from '../../store/device/toasts';
import { type PlaceChoice, toWhere } from '../shared/places/placeChoice';
import { PlacePicker } from '../shared/places/PlacePicker';
import { changesTo } from '../shared/writing/changesTo';
import { useWrite } from '../shared/writing/useWrite';
import { WriteSheet } from '../shared/writing/WriteSheet';

interface Props {
  line: LineDetail;
  onClose: () => void;
}

export function EditLineSheet({ line, onClose }: Props): ReactElement {
  // Changes are told from the line as it was when the sheet opened, so that none undoes a newer edit.
  const [opened] = useState(line);
  const { title, category, description } = opened;
  const saved = { title, category, description: description ?? '' };
  const [draft, setDraft] = useState<LineWords>(saved);
  const [where, setWhere] = useState<PlaceChoice | null>({ place: line.place });
  const isMoved = !where || toWhere(where).placeId !== opened.place.id;
  const [editLine] = useEditLineMutation();
  const { run, busy, refusal } = useWrite(async () => {
    if (!where) throw invalidFields({ place: 'Choose a place' });
    const edit = changesTo(opened, lineEditSchema.parse({ ...draft, ...toWhere(where) }));
    await editLine({ lineId: line.id, ...edit }).unwrap();
    showToast('Changes saved');
    onClose();
  });
  return (
    <WriteSheet
      visible={useIsFocused()}
      title="Edit line"
      dirty={isMoved || !shallowEqual(draft, saved)}
      onClose={onClose}
      footer={
        <>
          {refusal && !refusal.fields && <Banner tone="danger" message={refusal.message} />}
          <Button label="Save changes" busy={busy} onPress={() => run()} />
        </>
      }
    >
      {(line.viewer?.canDelete || isMoved) && (
        <PlacePicker value={where} onChange={setWhere} errors={refusal?.fields} />
      )}
      <LineFields
        value={draft}
        errors={refusal?.fields}
        onChange={(change) => setDraft({ ...draft, ...change })}
      />
    </WriteSheet>
  );
}
