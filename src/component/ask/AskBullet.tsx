import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BULLET_SIZE } from '../line/BulletWords';
import { makeStyles } from '../theme/makeStyles';
import { fonts, radius } from '../theme/tokens';
import { Text } from '../ui/Text';

/** A speech bubble in the accent colour, which no wait is ever drawn in. */
export function AskBullet({ size = BULLET_SIZE }: { size?: number }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden testID="bullet-ask" style={[styles.bubble, { width: size, height: size }]}>
      <Text
        allowFontScaling={false}
        color="onAccent"
        style={[styles.mark, { fontSize: size * 0.55, lineHeight: size * 0.7 }]}
      >
        ?
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bubble: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderBottomLeftRadius: 0,
    backgroundColor: colors.accent,
  },
  mark: { fontFamily: fonts.extrabold },
}));
