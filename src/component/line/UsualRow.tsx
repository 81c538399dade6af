import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { UsualHour } from '../../../core/contract/forecast';
import { formatCount } from '../../utils/formatCount';
import { formatDistance } from '../../utils/formatDistance';
import { formatFacts } from '../../utils/formatFacts';
import { formatRange } from '../../utils/formatUsual';
import { useTheme } from '../theme/ThemeProvider';
import { fonts, size } from '../theme/tokens';
import { BulletShape } from '../ui/BulletShape';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import type { LineRowProps } from './LineRow';

interface Props extends Omit<LineRowProps, 'now' | 'large' | 'hideCategory'> {
  usual: UsualHour | null;
  /** Shown when `usual` is null. */
  whyNone?: string;
}

/** A line with its usual wait at some hour: dashed and without a wait's colour, as it is not live. */
export function UsualRow({
  line,
  usual,
  whyNone = 'Too few reports for that hour',
  distanceMeters = null,
  extra,
  spokenExtra,
  ...row
}: Props): ReactElement {
  const { colors } = useTheme();
  const distance = distanceMeters !== null && formatDistance(distanceMeters);
  const range = usual && `Usually ${formatRange(usual)}`;
  const basis = usual ? `From ${formatCount(usual.reportCount, 'past report')}` : whyNone;
  const bullet = (
    <View aria-hidden testID="bullet-usual" style={styles.bullet}>
      <BulletShape
        dashed
        shape="circle"
        size={size.target}
        fill="none"
        edge={usual ? colors.text : colors.outline}
      />
      <View style={styles.face}>
        <Text
          allowFontScaling={false}
          color={usual ? 'text' : 'muted'}
          style={[styles.minutes, usual && usual.waitMin >= 100 && styles.threeDigits]}
        >
          {usual?.waitMin ?? '?'}
        </Text>
        {usual && (
          <Text allowFontScaling={false} style={styles.word}>
            usual
          </Text>
        )}
      </View>
    </View>
  );
  const spoken = [line.title, range, basis, line.placeName, distance, spokenExtra];
  return (
    <ListRow title={line.title} label={spoken.filter(Boolean).join(', ')} leading={bullet} {...row}>
      <Text variant="meta" color="muted" numberOfLines={1}>
        {formatFacts(distance, line.placeName)}
      </Text>
      {range && <Text variant="meta">{range}</Text>}
      <Text variant="meta" color="muted">
        {basis}
      </Text>
      {extra}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  bullet: { alignSelf: 'flex-start', marginTop: 2 },
  face: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  minutes: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 19 },
  threeDigits: { fontSize: 15 },
  word: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 12 },
});
