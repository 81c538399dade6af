import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Line, Pin } from '../../../core/contract/lines';
import { makeStyles } from '../../component/theme/makeStyles';
import { space } from '../../component/theme/tokens';
import { Card } from '../../component/ui/Card';
import { Icon } from '../../component/ui/Icon';
import { IconButton } from '../../component/ui/IconButton';
import { Text } from '../../component/ui/Text';
import { useAskOnLine } from '../../store/asks/selectAsks';
import { useAppDispatch } from '../../store/hooks';
import { promptDismissed } from '../../store/reviews/lineTimer';
import { formatAskers } from '../../utils/formatAsk';
import { MainAction } from '../shared/lines/MainAction';

interface Props {
  pin: Pin;
  line: Line | undefined;
  now: number;
}

/** "Still 30 min?", which is about the back of the line and not about the user's own time left. */
export function PromptCard({ pin, line, now }: Props): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const ask = useAskOnLine(pin.id);
  return (
    <Card testID="wait-prompt" style={styles.card}>
      <View style={styles.head}>
        <Icon name="help-circle-outline" size={20} color="accent" />
        <Text role="status" variant="label" style={styles.reason}>
          {ask
            ? `${formatAskers(ask)} how long it is if they join now`
            : 'How long for someone joining now?'}
        </Text>
        <IconButton
          icon="close"
          label="Not now"
          color="muted"
          onPress={() => dispatch(promptDismissed(now))}
        />
      </View>
      <MainAction inLine pin={pin} line={line} now={now} />
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { paddingTop: 0, gap: space.sm, overflow: 'hidden' },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: -space.lg,
    paddingLeft: space.lg,
    backgroundColor: colors.accentSoft,
  },
  reason: { flex: 1, paddingVertical: space.xs },
}));
