import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { categoryOptions } from '../../component/line/categories';
import { makeStyles } from '../../component/theme/makeStyles';
import { floating as shadow, radius, size, space } from '../../component/theme/tokens';
import { type ChipOption, ChipRow } from '../../component/ui/ChipRow';
import { Icon } from '../../component/ui/Icon';
import { Text } from '../../component/ui/Text';
import { Touchable } from '../../component/ui/Touchable';
import { MapBanners } from './MapBanners';
import type { MapFilter } from '../../store/device/mapFilter';

const filters: ChipOption<MapFilter>[] = [
  { value: null, label: 'All' },
  ...categoryOptions,
  { value: 'saved', label: 'Saved', icon: 'bookmark-outline' },
];

interface Props {
  floating: boolean;
  filter: MapFilter;
  onFilterChange: (filter: MapFilter) => void;
  onSearch: () => void;
  onEnableLocation: () => void;
}

/** Memoised, because the screen around it renders for every pan and every report. */
export const MapHeader = memo(function MapHeader({
  floating,
  filter,
  onFilterChange,
  onSearch,
  onEnableLocation,
}: Props): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top + space.xl }]}>
      <Touchable
        aria-label="Search places"
        onPress={onSearch}
        style={[styles.search, floating && shadow]}
      >
        <Icon name="search" size={20} />
        <Text color="muted">Search places</Text>
      </Touchable>
      {/* A mouse cannot scroll a row sideways, so in the panel the chips wrap. */}
      <View style={!floating && styles.gutter}>
        <ChipRow
          wrap={!floating}
          label="Show"
          options={filters}
          value={filter}
          onChange={onFilterChange}
          floating={floating}
        />
      </View>
      <View style={[styles.banners, styles.gutter]}>
        <MapBanners floating={floating} onEnableLocation={onEnableLocation} />
      </View>
    </View>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  header: { pointerEvents: 'box-none' },
  search: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginHorizontal: space.lg,
    marginBottom: space.xs,
    paddingHorizontal: space.lg,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  banners: { gap: space.sm },
  gutter: { marginHorizontal: space.lg },
}));
