import type { ReactElement } from 'react';
import type { PinBand } from '../../../core/rules/waitBand';
import type { Theme } from '../theme/theme';
import { useTheme } from '../theme/ThemeProvider';
import { BulletShape, type Shape } from '../ui/BulletShape';

interface BandLook {
  shape: Shape;
  fill: string;
  edge: string;
  /** The colour of what is written on it. */
  label: string;
}

export function bandLook(band: PinBand, { bands, colors }: Theme): BandLook {
  const edge = colors.text;
  switch (band) {
    case 'short':
      return { shape: 'circle', edge, ...bands.short };
    case 'medium':
      return { shape: 'square', edge, ...bands.medium };
    case 'long':
      return { shape: 'octagon', edge, ...bands.long };
    case 'stale':
    case 'unknown':
      return { shape: 'pill', edge, ...bands.stale };
    case 'maybe_ended':
      return { shape: 'plate', edge, fill: colors.sign, label: colors.onSign };
    case 'ended':
      return { shape: 'plate', edge: colors.outline, fill: colors.surface, label: colors.muted };
  }
}

/** A wait's shape and colour, with nothing written on it. */
export function BandMark({ band, size }: { band: PinBand; size: number }): ReactElement {
  const { shape, fill, edge } = bandLook(band, useTheme());
  return <BulletShape shape={shape} size={size} fill={fill} edge={edge} />;
}
