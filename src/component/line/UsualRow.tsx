import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { UsualHour } from '../../../core/contract/forecast';
import { titleBesidePlace } from '../../../core/rules/lineName';
import { formatCount } from '../../utils/formatCount';
import { formatDistance } from '../../utils/formatDistance';
import { formatRange } from '../../utils/formatUsual';
import { useTheme } from '../theme/ThemeProvider';
import { BulletShape } from '../ui/BulletShape';
import { Text } from '../ui/Text';
import { BriefRow } from './BriefRow';
import { BULLET_SIZE, BulletFigure, BulletWords } from './BulletWords';
import type { LineRowProps } from './LineRow';

interface Props extends Omit<LineRowProps, 'now'> {
  usual: UsualHour | null;
  /** Shown when `usual` is null. */
  whyNone?: string;
}

/** A line with its usual wait at some hour. */
export function UsualRow({
  line,
  usual,
  whyNone = 'Too few reports for that hour',
  distanceMeters = null,
  spokenExtra,
  extra,
  ...row
}: Props): ReactElement {
  const distance = distanceMeters !== null && formatDistance(distanceMeters);
  const news = usual ? `Usually ${formatRange(usual)}` : whyNone;
  const basis = usual && `From ${formatCount(usual.reportCount, 'past report')}`;
  const title = titleBesidePlace(line);
  // Beside the title, the reason would leave it no room.
  const needsOwnLine = !usual && !!title;
  const spoken = [line.title, news, basis, line.placeName, distance, spokenExtra];
  return (
    <BriefRow
      place={line.placeName}
      title={title}
      label={spoken.filter(Boolean).join(', ')}
      bullet={<UsualBullet minutes={usual?.waitMin ?? null} />}
      distance={distance}
      news={!needsOwnLine && news}
      extra={
        <>
          {needsOwnLine && (
            <Text variant="meta" color="muted">
              {news}
            </Text>
          )}
          {extra}
        </>
      }
      {...row}
    />
  );
}

/** Dashed and without a wait's colour, as it is not live. */
export function UsualBullet({ minutes }: { minutes: number | null }): ReactElement {
  const { colors } = useTheme();
  const edge = minutes === null ? colors.outline : colors.text;
  return (
    <View aria-hidden testID="bullet-usual">
      <BulletShape dashed shape="circle" size={BULLET_SIZE} fill="none" edge={edge} />
      <View style={styles.face}>
        {minutes === null ? (
          <BulletWords words="?" size={BULLET_SIZE} color={colors.muted} />
        ) : (
          <BulletFigure minutes={minutes} size={BULLET_SIZE} color={colors.text} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  face: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
