import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatDay } from '../../utils/days';
import { makeStyles } from '../theme/makeStyles';
import { radius, size } from '../theme/tokens';
import { Text } from '../ui/Text';

interface Props {
  day: string;
  /** For a forecast. */
  dashed?: boolean;
  past?: boolean;
}

/** A date where a line would have its bullet. The row around it carries the spoken label. */
export function DatePlate({ day, dashed = false, past = false }: Props): ReactElement {
  const styles = useStyles();
  const ink = past ? 'muted' : 'text';
  return (
    <View aria-hidden style={[styles.plate, dashed && styles.dashed, past && styles.past]}>
      <Text variant="caption" color={ink} allowFontScaling={false}>
        {formatDay(day, 'MMM')}
      </Text>
      <Text variant="subtitle" color={ink} allowFontScaling={false} style={styles.number}>
        {formatDay(day, 'D')}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  plate: {
    alignSelf: 'flex-start',
    marginTop: 2,
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.plate,
    borderWidth: 1.5,
    borderColor: colors.text,
    backgroundColor: colors.surface,
  },
  dashed: { borderStyle: 'dashed' },
  past: { borderColor: colors.outline, backgroundColor: colors.sunken },
  number: { lineHeight: 22 },
}));
