import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Pin } from '../../../core/contract/lines';
import { LineFields } from '../../component/line/LineFields';
import { WaitPicker } from '../../component/line/WaitPicker';
import { space } from '../../component/theme/tokens';
import { Button } from '../../component/ui/Button';
import { Screen } from '../../component/ui/Screen';
import { SignBand } from '../../component/ui/SignBand';
import { Text } from '../../component/ui/Text';
import { useFollowPosition } from '../../store/device/position';
import type { ScreenProps } from '../../types/navigation';
import { PlacePicker } from '../shared/places/PlacePicker';
import { useLeaveGuard } from '../shared/writing/useLeaveGuard';
import { CrowdField } from './CrowdField';
import {
  draftErrors,
  hasTypedText,
  isTitleSuggested,
  type LineDraft,
  startDraft,
  withPlace,
} from './draft';
import { DuplicateSheet } from './DuplicateSheet';
import { SubmitNotice } from './SubmitNotice';
import { type SameAs, useSubmitLine } from './useSubmitLine';

export function NewLineScreen({ navigation, route }: ScreenProps<'NewLine'>): ReactElement {
  const focused = useIsFocused();
  useFollowPosition(focused);
  const [draft, setDraft] = useState(() => startDraft(route.params));
  const [tried, setTried] = useState(false);
  const [existing, setExisting] = useState<Pin | null>(null);
  const { leaveDialog, allowLeaving } = useLeaveGuard(hasTypedText(draft), 'Discard this line?');
  const { run, busy, refusal, clearRefusal } = useSubmitLine(({ id }) => {
    allowLeaving();
    navigation.replace('LineDetail', { lineId: id });
  });

  function edit(change: Partial<LineDraft>): void {
    setDraft((current) => ({ ...current, ...change }));
    clearRefusal();
  }
  function submit(sameAs?: SameAs): void {
    setTried(true);
    setExisting(typeof sameAs === 'object' ? sameAs : null);
    void run(draft, sameAs);
  }

  const crowdSeen = route.params?.ask?.peopleCount;
  // After the first try, each error stays until its own field is mended.
  const errors = tried ? { ...draftErrors(draft), ...refusal?.fields } : {};
  return (
    <Screen
      header={<SignBand title="New line" onClose={navigation.goBack} />}
      footer={
        <>
          <SubmitNotice where={draft.where} existing={existing} refusal={refusal} />
          <Button label="Create line" busy={busy} onPress={() => submit()} />
        </>
      }
    >
      <PlacePicker
        value={draft.where}
        errors={errors}
        onChange={(where) => edit(withPlace(draft, where))}
      />
      <View style={styles.wait}>
        <Text variant="label">How long if you join now?</Text>
        <WaitPicker
          value={draft.waitMin}
          error={errors.waitMin}
          onChange={(waitMin) => edit({ waitMin })}
        />
      </View>
      {!!crowdSeen && (
        <CrowdField
          seen={crowdSeen}
          value={draft.peopleCount}
          onChange={(peopleCount) => edit({ peopleCount })}
        />
      )}
      <LineFields
        value={draft}
        errors={errors}
        isTitleSuggested={isTitleSuggested(draft)}
        onChange={(words) => edit({ ...words, ...(words.category && { isCategoryChosen: true }) })}
      />
      {refusal?.candidates && focused && (
        <DuplicateSheet
          candidates={refusal.candidates}
          description={draft.description}
          onAnswer={submit}
          onInspect={({ id }) => navigation.navigate('LineDetail', { lineId: id })}
          onClose={clearRefusal}
        />
      )}
      {leaveDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({ wait: { gap: space.sm } });
