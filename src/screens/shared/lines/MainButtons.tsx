import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Line, Pin } from '../../../../core/contract/lines';
import { space } from '../../../component/theme/tokens';
import { type Action, Button } from '../../../component/ui/Button';
import { DoubleTapGuard } from '../../../component/ui/DoubleTapGuard';
import { MainAction } from './MainAction';

interface Props {
  pin: Pin;
  line?: Line;
  now: number;
  /** What someone who has just reported is likely to do next. It takes the lead. */
  next: Action | null;
}

export function MainButtons({ next, ...main }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.share}>
        <MainAction {...main} isSecondary={next !== null} />
      </View>
      {next && (
        <View style={styles.share}>
          <Button style={styles.narrow} {...next} />
        </View>
      )}
      <DoubleTapGuard layoutKey={next !== null} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  share: { flex: 1 },
  narrow: { paddingHorizontal: space.sm },
});
