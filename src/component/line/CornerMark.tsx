import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme/makeStyles';
import { fonts, radius } from '../theme/tokens';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const icons = { rough: 'hourglass-outline', rising: 'arrow-up', falling: 'arrow-down' } as const;
export type CornerMarkKind = 'doubt' | keyof typeof icons;

/** How far the mark reaches beyond its bullet. */
const MARK_OVERHANG = 5;

/** A small disc on a bullet's corner that qualifies its figure. */
export function CornerMark({ kind }: { kind: CornerMarkKind }): ReactElement {
  const styles = useStyles();
  return (
    <View testID={`mark-${kind}`} style={styles.disc}>
      {kind === 'doubt' ? (
        <Text allowFontScaling={false} style={styles.question}>
          ?
        </Text>
      ) : (
        <Icon name={icons[kind]} size={11} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  disc: {
    position: 'absolute',
    top: -MARK_OVERHANG,
    right: -MARK_OVERHANG,
    width: 17,
    height: 17,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.text,
    backgroundColor: colors.surface,
  },
  question: { fontFamily: fonts.extrabold, fontSize: 11, lineHeight: 13 },
}));
