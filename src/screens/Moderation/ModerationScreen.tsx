import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { refetchModeration } from '../../api/moderation';
import { space } from '../../component/theme/tokens';
import { ChipRow } from '../../component/ui/ChipRow';
import { IconButton } from '../../component/ui/IconButton';
import { Screen } from '../../component/ui/Screen';
import { SignBand } from '../../component/ui/SignBand';
import { useAppDispatch } from '../../store/hooks';
import type { ScreenProps } from '../../types/navigation';
import { CaseList } from './CaseList';
import { SuspendedList } from './SuspendedList';

const views = [
  { value: 'pending', label: 'Pending' },
  { value: 'hidden', label: 'Hidden' },
  { value: 'suspended', label: 'Suspended' },
] as const;

type ViewName = (typeof views)[number]['value'];

export function ModerationScreen({ navigation }: ScreenProps<'Moderation'>): ReactElement {
  const dispatch = useAppDispatch();
  const [view, setView] = useState<ViewName>('pending');
  const refresh = (): void => dispatch(refetchModeration());
  return (
    <Screen
      testID="moderation"
      scroll={false}
      header={
        <SignBand
          title="Moderation"
          onBack={navigation.goBack}
          actions={<IconButton icon="refresh" label="Refresh" color="onSign" onPress={refresh} />}
        />
      }
    >
      <View style={styles.views}>
        <ChipRow label="Queue" options={views} value={view} onChange={setView} />
      </View>
      {view === 'suspended' ? <SuspendedList /> : <CaseList key={view} view={view} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  views: { paddingTop: space.sm },
});
