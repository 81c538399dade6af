import type { ReactElement } from 'react';
import { StyleSheet, type TextStyle, View } from 'react-native';
import { type PinBand, pinBand } from '../../../core/rules/waitBand';
import type { Wait } from '../../utils/formatWait';
import { useTheme } from '../theme/ThemeProvider';
import { fonts } from '../theme/tokens';
import { Text } from '../ui/Text';
import { BandMark, marks } from './BandMark';

const PIN_SIZE = 44;

const words: Partial<Record<PinBand, string>> = {
  stale: 'stale',
  unknown: '?',
  ended: 'ended',
};

interface Props {
  wait: Wait;
  size?: number;
}

/** A wait as a numbered bullet. The pin or row around it carries the spoken label. */
export function WaitBullet({ wait, size = PIN_SIZE }: Props): ReactElement {
  const band = pinBand(wait);
  const color = useTheme().bands[marks[band].paint].label;
  const write = (text: string, fontSize: number, fontFamily: string): ReactElement => {
    const scaled = Math.round((fontSize * size) / PIN_SIZE);
    const type: TextStyle = { color, fontFamily, fontSize: scaled, lineHeight: scaled + 1 };
    return (
      <Text allowFontScaling={false} style={[type, styles.figures]}>
        {text}
      </Text>
    );
  };
  const word = words[band];
  return (
    <View aria-hidden testID={`bullet-${band}`} style={{ width: size, height: size }}>
      <BandMark band={band} size={size} />
      <View style={styles.face}>
        {word ? (
          write(word, band === 'unknown' ? 16 : 11, fonts.semibold)
        ) : (
          <>
            {write(String(wait.estimateMin), 17, fonts.extrabold)}
            {write(wait.rough ? 'rough' : 'min', 10, fonts.semibold)}
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  face: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  figures: { includeFontPadding: false },
});
