import type { ReactElement } from 'react';
import type { PinBand } from '../../../core/rules/waitBand';
import type { BandColors } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { BulletShape, type Shape } from '../ui/BulletShape';

const grey = { shape: 'pill', paint: 'stale' } as const;

export const marks: Record<PinBand, { shape: Shape; paint: keyof BandColors }> = {
  short: { shape: 'circle', paint: 'short' },
  medium: { shape: 'square', paint: 'medium' },
  long: { shape: 'octagon', paint: 'long' },
  stale: grey,
  unknown: grey,
  ended: grey,
};

/** A wait's shape and colour, with nothing written on it. */
export function BandMark({ band, size }: { band: PinBand; size: number }): ReactElement {
  const { bands, colors } = useTheme();
  const { shape, paint } = marks[band];
  const isOver = band === 'ended';
  return (
    <BulletShape
      shape={shape}
      size={size}
      fill={isOver ? colors.surface : bands[paint].fill}
      edge={isOver ? colors.outline : colors.text}
    />
  );
}
