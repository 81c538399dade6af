import type { Ask } from '../../../core/contract/asks';
import { isAboutSpot } from '../../../core/rules/asks';
import { type Bbox, bboxContains } from '../../../core/rules/geo';
import type { MapCanvasProps } from '../../types/map';
import { formatAskSubject, formatQuestion, HOW_LONG } from '../../utils/formatAsk';
import { BULLET_SIZE } from '../line/BulletWords';
import type { Labelled } from './labels';
import { spaceOut } from './spaceOut';

/** The asks in a box as question marks. One about a line that has a pin is left to that pin's card. */
export function describeAsks(
  { asks = [], lines = [], selectedId }: MapCanvasProps,
  bbox: Bbox,
  zoom: number,
): Labelled[] {
  const marks = asks
    .filter((ask) => bboxContains(bbox, ask) && !lines.some(({ id }) => id === ask.lineId))
    .map((ask) => describeAsk(ask, ask.id === selectedId))
    .sort((a, b) => Number(b.marker.selected) - Number(a.marker.selected));
  return spaceOut(marks, BULLET_SIZE, zoom);
}

function describeAsk(ask: Ask, selected: boolean): Labelled {
  const { id, lat, lon } = ask;
  const name = formatAskSubject(ask);
  const label = `${formatQuestion(ask)} ${name}`;
  return {
    marker: { kind: 'ask', id, lat, lon, label, selected, testID: `ask-${id}` },
    words: isAboutSpot(ask)
      ? { icon: 'people-outline', name, note: "What's it for?" }
      : { icon: 'location-outline', name, note: HOW_LONG },
  };
}
