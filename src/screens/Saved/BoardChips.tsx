import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { categories } from '../../component/line/categories';
import { makeStyles } from '../../component/theme/makeStyles';
import { size, space } from '../../component/theme/tokens';
import { Chip } from '../../component/ui/Chip';
import { type ChipOption, ChipRow } from '../../component/ui/ChipRow';
import type { Filter } from './board';
import { formatShortPlan } from './plan';
import type { Board } from './useBoard';

const looks: Record<Filter, { label: string }> = {
  all: { label: 'All' },
  line: { label: 'Lines' },
  place: { label: 'Places' },
  event: { label: 'Events' },
  ...categories,
};

const toOption = (value: Filter): ChipOption<Filter> => ({ value, label: looks[value].label });

export function BoardChips({ board, onPlan }: { board: Board; onPlan: () => void }): ReactElement {
  const styles = useStyles();
  // A mouse cannot scroll a row sideways.
  const wrap = useWindowDimensions().width >= size.wideScreen;
  const { plan, filter } = board.view;
  const planChip = (
    <>
      <Chip
        icon="time-outline"
        label={plan === null ? 'Plan ahead' : formatShortPlan(plan)}
        selected={plan !== null}
        onPress={onPlan}
      />
      {board.filters.length > 0 && <View style={styles.divider} />}
    </>
  );
  return (
    <View style={[styles.chips, wrap && styles.wide]}>
      {wrap && planChip}
      <View style={wrap && styles.rest}>
        <ChipRow
          wrap={wrap}
          label="Show"
          leading={planChip}
          options={board.filters.map(toOption)}
          value={filter}
          onChange={(chosen) => board.changeView({ filter: chosen })}
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  chips: { paddingTop: space.xs, borderBottomWidth: 1, borderBottomColor: colors.hairline },
  wide: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
  rest: { flex: 1 },
  divider: { width: 1, height: space.xl, marginTop: space.md, backgroundColor: colors.hairline },
}));
