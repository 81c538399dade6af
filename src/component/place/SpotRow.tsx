import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Category } from '../../../core/contract/lines';
import type { Place } from '../../../core/contract/places';
import { formatDistance } from '../../utils/formatDistance';
import { BriefRow } from '../line/BriefRow';
import { BULLET_SIZE } from '../line/BulletWords';
import { categories, categoryOfKind } from '../line/categories';
import type { LineRowProps } from '../line/LineRow';
import { UsualBullet } from '../line/UsualRow';
import { makeStyles } from '../theme/makeStyles';
import { radius } from '../theme/tokens';
import { Icon } from '../ui/Icon';

interface Props extends Omit<LineRowProps, 'line' | 'now'> {
  place: Place;
  /** Goes before the news, and is cut short for it. */
  lead?: string;
  news: string;
  /** Left out, the place's kind tells it. */
  category?: Category;
  usualMin?: number | null;
}

/** A place where no line is running. Its mark is a plain tile, or a dashed usual wait. */
export function SpotRow({
  place,
  lead,
  news,
  category = categoryOfKind(place.kind),
  usualMin = null,
  distanceMeters = null,
  spokenExtra,
  ...row
}: Props): ReactElement {
  const styles = useStyles();
  const distance = distanceMeters !== null && formatDistance(distanceMeters);
  const tile = (
    <View style={styles.tile}>
      <Icon name={category ? categories[category].icon : 'location-outline'} color="muted" />
    </View>
  );
  return (
    <BriefRow
      place={place.name}
      title={lead ?? null}
      label={[place.name, lead, news, distance, spokenExtra].filter(Boolean).join(', ')}
      bullet={usualMin === null ? tile : <UsualBullet minutes={usualMin} />}
      distance={distance}
      news={news}
      {...row}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tile: {
    width: BULLET_SIZE,
    height: BULLET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.sunken,
  },
}));
