import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Ask } from '../../../core/contract/asks';
import type { Point } from '../../../core/rules/geo';
import { space } from '../../component/theme/tokens';
import { AskRow } from '../shared/asks/AskRow';
import { useNearestFirst } from '../shared/places/nearestFirst';
import { NearbySection } from './NearbySection';

interface Props {
  /** Without one, the rows lead into those below them. */
  title?: string;
  asks: Ask[];
  limit: number;
  origin: Point;
  now: number;
  onPress: (ask: Ask) => void;
}

/** The map's question marks, as rows. */
export function NearbyAsks({ title, asks, limit, origin, ...row }: Props): ReactElement | null {
  const shown = useNearestFirst(asks, origin).slice(0, limit);
  if (shown.length === 0) return null;
  const rows = shown.map((ask) => (
    <AskRow key={ask.id} ask={ask} last={!!title && ask === shown.at(-1)} {...row} />
  ));
  return title ? (
    <NearbySection title={title}>{rows}</NearbySection>
  ) : (
    <View style={styles.lead}>{rows}</View>
  );
}

const styles = StyleSheet.create({ lead: { marginTop: space.xs } });
