import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../utils/formatCount';
import { radius, size, space } from '../theme/tokens';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { STAR_VALUES } from './Stars';

const WORDS = ['Awful', 'Poor', 'Okay', 'Good', 'Great'];

interface Props {
  /** Null until the user has chosen. */
  value: number | null;
  onChange: (stars: number) => void;
  disabled: boolean;
}

export function StarPicker({ value, onChange, disabled }: Props): ReactElement {
  const lit = value ?? 0;
  return (
    <View role="radiogroup" aria-label="Stars" style={styles.row}>
      {STAR_VALUES.map((stars) => (
        <Touchable
          key={stars}
          role="radio"
          aria-label={`${formatCount(stars, 'star')}, ${WORDS[stars - 1]}`}
          aria-checked={stars === value}
          disabled={disabled}
          onPress={() => onChange(stars)}
          style={styles.star}
        >
          <Icon
            name={stars <= lit ? 'star' : 'star-outline'}
            color={stars <= lit ? 'text' : 'outline'}
            size={38}
          />
        </Touchable>
      ))}
      <Text aria-hidden variant="subtitle" style={styles.word}>
        {WORDS[lit - 1]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', marginLeft: -space.xs },
  star: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  word: { marginLeft: space.md },
});
