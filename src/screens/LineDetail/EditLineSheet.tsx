import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { type LineDetail, lineEditSchema } from '../../../core/contract/lines';
import { useEditLineMutation } from '../../api/lines';
import { LineFields, type LineWords } from '../../component/line/LineFields';
import { Banner } from '../../component/ui/Banner';
import { Button } from '../../component/ui/Button';
import { Sheet } from '../../component/ui/Sheet';
import { showToast } from '../../store/toasts';
import { useWrite } from '../shared/useWrite';

interface Props {
  line: LineDetail;
  onClose: () => void;
}

export function EditLineSheet({ line, onClose }: Props): ReactElement {
  const saved = { title: line.title, category: line.category, description: line.description ?? '' };
  const [draft, setDraft] = useState<LineWords>(saved);
  const [editLine] = useEditLineMutation();
  const { run, busy, refusal } = useWrite(async () => {
    await editLine({ lineId: line.id, ...lineEditSchema.parse(draft) }).unwrap();
    showToast('Changes saved');
    onClose();
  });
  return (
    <Sheet
      visible={useIsFocused()}
      title="Edit line"
      dirty={!shallowEqual(draft, saved)}
      onClose={onClose}
      footer={
        <>
          {refusal && !refusal.fields && <Banner tone="danger" message={refusal.message} />}
          <Button label="Save changes" busy={busy} onPress={() => run()} />
        </>
      }
    >
      <LineFields
        value={draft}
        errors={refusal?.fields}
        onChange={(change) => setDraft({ ...draft, ...change })}
      />
    </Sheet>
  );
}
