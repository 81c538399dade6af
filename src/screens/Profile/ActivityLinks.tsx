import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Card } from '../../component/ui/Card';
import { ListRow } from '../../component/ui/ListRow';

export function ActivityLinks({ isModerator }: { isModerator: boolean }): ReactElement {
  const navigation = useNavigation();
  return (
    <Card rows>
      <ListRow
        icon="time-outline"
        title="Lines you waited in"
        onPress={() => navigation.navigate('WaitedLines')}
      />
      <ListRow
        last={!isModerator}
        icon="star-outline"
        title="My reviews"
        onPress={() => navigation.navigate('MyReviews')}
      />
      {isModerator && (
        <ListRow
          last
          icon="flag-outline"
          title="Moderation queue"
          onPress={() => navigation.navigate('Moderation')}
        />
      )}
    </Card>
  );
}
