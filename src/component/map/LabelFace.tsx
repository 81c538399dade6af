import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Size } from '../../utils/placeLabels';
import { makeStyles } from '../theme/makeStyles';
import { fonts, radius } from '../theme/tokens';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import type { Label, LabelWords } from './marker';

const NAME = { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 16 };
const NOTE = { fontFamily: fonts.regular, fontSize: 12, lineHeight: 14 };
const ICON_SIZE = 13;
const ICON_GAP = 3;
const PADDING = { across: 5, down: 2 };
const MAX_WIDTH = 164;

/** A little over the width of each kind of character in Public Sans, as a share of the font size. */
function widthOf(character: string): number {
  if (/[ijl.,:'’!\s]/.test(character)) return 0.3;
  if (/[ftrI()-]/.test(character)) return 0.43;
  if (/[mwMW@%]/.test(character)) return 0.95;
  if (/[A-Z&]/.test(character)) return 0.73;
  return /[\u2e80-\u{10ffff}]/u.test(character) ? 1.2 : 0.61;
}

const textWidth = (text: string, fontSize: number): number =>
  [...text].reduce((sum, character) => sum + widthOf(character), 0) * fontSize;

/** Labels are placed before any text can be measured. Words that outrun this size are cut short. */
export function labelSize({ name, note }: LabelWords): Size {
  const words = Math.max(
    ICON_SIZE + ICON_GAP + textWidth(name, NAME.fontSize),
    textWidth(note ?? '', NOTE.fontSize),
  );
  return {
    width: Math.min(MAX_WIDTH, Math.ceil(words) + 2 * PADDING.across),
    height: NAME.lineHeight + (note ? NOTE.lineHeight : 0) + 2 * PADDING.down,
  };
}

/** The marker that it names says all of this to a screen reader. */
export function LabelFace({ label }: { label: Label }): ReactElement {
  const styles = useStyles();
  const { icon, name, note, side, inset, width, height, markerId } = label;
  return (
    <View
      aria-hidden
      collapsable={false}
      testID={`label-${markerId}`}
      style={[
        { width: inset + width, height },
        side === 'right'
          ? { paddingLeft: inset, alignItems: 'flex-start' }
          : { paddingRight: inset, alignItems: 'flex-end' },
      ]}
    >
      <View style={styles.plate}>
        <View style={styles.nameLine}>
          <Icon name={icon} size={ICON_SIZE} />
          <Text allowFontScaling={false} numberOfLines={1} style={styles.name}>
            {name}
          </Text>
        </View>
        {!!note && (
          <Text allowFontScaling={false} numberOfLines={1} color="muted" style={NOTE}>
            {note}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  plate: {
    maxWidth: '100%',
    paddingHorizontal: PADDING.across,
    paddingVertical: PADDING.down,
    borderRadius: radius.plate,
    backgroundColor: colors.surface,
  },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: ICON_GAP },
  name: { ...NAME, flexShrink: 1 },
}));
