import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme/makeStyles';
import { fonts, size, space } from '../theme/tokens';
import { useHasLargeText } from '../theme/useHasLargeText';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export interface BriefRowProps {
  place: string;
  /** What the line is for. */
  title: string | null;
  bullet: ReactNode;
  /** Shown in full after the title, which is cut short if both do not fit. */
  news: ReactNode;
  distance: string | false;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  /** A control of its own, such as the bookmark. Replaces the chevron. */
  trailing?: ReactNode;
  /** More lines of text, such as a note. */
  extra?: ReactNode;
  last?: boolean;
}

/** A bullet and two lines of text: the place, then what the line is for and its news. */
export function BriefRow(props: BriefRowProps): ReactElement {
  const {
    place,
    title,
    bullet,
    news,
    distance,
    label,
    onPress,
    trailing,
    extra,
    last = false,
  } = props;
  const styles = useStyles();
  const wraps = useHasLargeText();
  const textLine = wraps ? undefined : styles.textLine;
  const numberOfLines = wraps ? 3 : 1;
  return (
    <View style={[styles.row, !last && styles.ruled]}>
      <Touchable aria-label={label} onPress={onPress} style={styles.main}>
        <View style={styles.bullet}>{bullet}</View>
        <View style={styles.words}>
          <View style={textLine}>
            <Text numberOfLines={numberOfLines} style={styles.place}>
              {place}
            </Text>
            {!!distance && (
              <Text variant="meta" color="muted" style={styles.whole}>
                {distance}
              </Text>
            )}
          </View>
          <View style={textLine}>
            {!!title && (
              <Text variant="meta" color="muted" numberOfLines={numberOfLines} style={styles.title}>
                {title}
              </Text>
            )}
            <Text variant="meta" color="muted" style={styles.whole}>
              {!!title && !!news && !wraps && '\u00a0· '}
              {news}
            </Text>
          </View>
          {extra}
        </View>
        {trailing === undefined && <Icon name="chevron-forward" size={18} color="muted" />}
      </Touchable>
      {trailing}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  ruled: { borderBottomWidth: 1, borderBottomColor: colors.hairline },
  main: {
    flex: 1,
    minHeight: size.mainButton,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
  bullet: { alignSelf: 'flex-start' },
  words: { flex: 1 },
  textLine: { flexDirection: 'row', alignItems: 'baseline' },
  place: { fontFamily: fonts.semibold, flexGrow: 1, flexShrink: 1, marginRight: space.sm },
  title: { flexShrink: 1 },
  whole: { flexShrink: 0, maxWidth: '100%' },
}));
