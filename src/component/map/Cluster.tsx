import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatCount } from '../../utils/formatCount';
import { makeStyles } from '../theme/makeStyles';
import { fonts, space } from '../theme/tokens';
import { Text } from '../ui/Text';

interface Props {
  count: number;
  /** The range of its waits, or null where none is recent. */
  span: string | null;
}

/** A stack of plates, with no wait's colour, so that it is never read as one line. */
export function Cluster({ count, span }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden>
      <View style={[styles.plate, styles.under]} />
      <View style={styles.plate}>
        {!!span && (
          <Text allowFontScaling={false} numberOfLines={1} style={styles.span}>
            {span}
          </Text>
        )}
        <Text allowFontScaling={false} numberOfLines={1} color="muted" style={styles.count}>
          {formatCount(count, 'line')}
        </Text>
      </View>
    </View>
  );
}

const STACK_SHIFT = 3;

const useStyles = makeStyles(({ colors }) => ({
  plate: {
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: 9,
    borderWidth: 1.5,
    borderColor: colors.text,
    backgroundColor: colors.surface,
  },
  under: { position: 'absolute', top: STACK_SHIFT + 1, left: STACK_SHIFT, right: STACK_SHIFT },
  span: { fontFamily: fonts.extrabold, fontSize: 12, lineHeight: 15, letterSpacing: -0.3 },
  count: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 13 },
}));
