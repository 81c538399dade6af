import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Pin } from '../../../core/contract/lines';
import { isLive } from '../../../core/rules/lineStatus';
import { column, space } from '../../component/theme/tokens';
import { ChipRow } from '../../component/ui/ChipRow';
import { Screen } from '../../component/ui/Screen';
import { SignBand } from '../../component/ui/SignBand';
import { Text } from '../../component/ui/Text';
import { useFollowPosition, usePosition } from '../../store/device/position';
import type { ScreenProps } from '../../types/navigation';
import { SearchField } from '../shared/places/SearchField';
import { useSearch } from '../shared/places/useSearch';
import { SearchResults } from './SearchResults';

const suggestions = ['Restroom', 'Bakery', 'Pizza', 'Bagel', 'Museum', 'Ferry'].map((label) => ({
  label,
  value: label.toLowerCase(),
}));

export function SearchScreen({ navigation, route }: ScreenProps<'Search'>): ReactElement {
  useFollowPosition(useIsFocused());
  const [text, setText] = useState('');
  const search = useSearch(text, route.params.near);
  const near = usePosition() ?? route.params.near;

  const openLine = (line: Pin): void =>
    isLive(line.status)
      ? navigation.popTo('Tabs', { screen: 'Map', params: { show: { line } } })
      : navigation.navigate('LineDetail', { lineId: line.id });

  const header = (
    <>
      <SignBand title="Search" onBack={navigation.goBack} />
      <View style={styles.box}>
        <SearchField
          autoFocus
          hideLabel
          label="Search places and lines"
          placeholder="A place, an address or a line"
          value={text}
          onChangeText={setText}
        />
      </View>
    </>
  );
  return (
    <Screen header={header}>
      {search.q ? (
        <SearchResults search={search} near={near} onLinePress={openLine} />
      ) : (
        <View>
          <Text variant="label" color="muted">
            Find nearby
          </Text>
          <ChipRow wrap label="Find nearby" options={suggestions} value={text} onChange={setText} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  box: { ...column, paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.xs },
});
