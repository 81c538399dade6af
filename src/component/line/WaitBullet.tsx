import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Pin } from '../../../core/contract/lines';
import { endingWord } from '../../../core/rules/headlineWords';
import { pinBand } from '../../../core/rules/waitBand';
import { shownWait, type Wait } from '../../utils/formatWait';
import { useTheme } from '../theme/ThemeProvider';
import { BandMark, bandLook } from './BandMark';
import { BULLET_SIZE, BulletFigure, BulletWords } from './BulletWords';
import { CornerMark, type CornerMarkKind } from './CornerMark';

interface Props {
  wait: Wait;
  size?: number;
  /** Marked with an arrow, when there is nothing more important to mark. */
  trend?: Pin['trend'];
}

/** A wait as a numbered bullet. The pin or row around it carries the spoken label. */
export function WaitBullet({ wait, size = BULLET_SIZE, trend = null }: Props): ReactElement {
  const band = pinBand(wait);
  const { label: color } = bandLook(band, useTheme());
  const minutes = shownWait(wait);
  const mark = minutes !== null && markOf(wait, trend);
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <BandMark band={band} size={size} />
      <View testID={`bullet-${band}`} style={styles.face}>
        {minutes === null ? (
          <BulletWords words={wordsFor(wait)} size={size} color={color} />
        ) : (
          <BulletFigure minutes={minutes} size={size} color={color} />
        )}
      </View>
      {mark && <CornerMark kind={mark} />}
    </View>
  );
}

function markOf({ doubt, rough }: Wait, trend: Pin['trend']): CornerMarkKind | null {
  if (doubt) return 'doubt';
  if (rough) return 'rough';
  return trend === 'steady' ? null : trend;
}

function wordsFor(wait: Wait): string {
  if (wait.status === 'stale') return 'stale';
  if (wait.status !== 'active') return endingWord(wait).toLowerCase();
  return wait.doubt === 'maybe_ended' ? `${endingWord(wait)}?` : '?';
}

const styles = StyleSheet.create({
  face: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
