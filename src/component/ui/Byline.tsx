import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/tokens';
import { ModeratorBadge } from './ModeratorBadge';
import { Text } from './Text';

interface Props {
  /** Who and when, such as "Sam · 5 min ago". */
  facts: string;
  isModerator: boolean;
}

/** The line under a review or a report. */
export function Byline({ facts, isModerator }: Props): ReactElement {
  return (
    <View style={styles.byline}>
      {isModerator && <ModeratorBadge />}
      <Text variant="meta" color="muted">
        {facts}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  byline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
});
