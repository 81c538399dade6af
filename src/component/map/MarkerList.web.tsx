import { type ReactNode, startTransition, useEffect, useState } from 'react';
import type { OnMap, Pressable } from './marker';
import { PlacedMarker } from './PlacedMarker.web';

const NEW_PER_FRAME = 12;

interface Props extends Pressable {
  markers: OnMap[];
}

/** Draws its first markers at once, and later ones over a few frames: a hundred would stall one. */
export function MarkerList({ markers, onPress }: Props): ReactNode {
  const [drawn, setDrawn] = useState(() => new Set(markers.map(({ id }) => id)));
  const waiting = new Set(markers.filter(({ id }) => !drawn.has(id)).slice(NEW_PER_FRAME));
  const shown = markers.filter((marker) => !waiting.has(marker));

  useEffect(() => {
    if (shown.length === drawn.size && shown.every(({ id }) => drawn.has(id))) return undefined;
    const frame = requestAnimationFrame(() =>
      startTransition(() => setDrawn(new Set(shown.map(({ id }) => id)))),
    );
    return () => cancelAnimationFrame(frame);
  });

  return shown.map((marker) => <PlacedMarker key={marker.id} {...marker} onPress={onPress} />);
}
