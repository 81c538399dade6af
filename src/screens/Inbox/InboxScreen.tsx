import { useIsFocused, useLinkTo } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useGetInboxInfiniteQuery, useMarkReadMutation } from '../../api/notifications';
import { EmptyState } from '../../component/ui/EmptyState';
import { Screen } from '../../component/ui/Screen';
import { SignBand } from '../../component/ui/SignBand';
import { useNow } from '../../store/connection/clock';
import { useUser } from '../../store/session/session';
import type { ScreenProps } from '../../types/navigation';
import { alertPath } from '../../utils/alertMessage';
import { PagedList } from '../shared/loading/PagedList';
import { visitSignIn } from '../shared/account/signInGate';
import { NotificationRow } from './NotificationRow';

export function InboxScreen({ navigation }: ScreenProps<'Inbox'>): ReactElement {
  return (
    <Screen scroll={false} header={<SignBand title="Inbox" onBack={navigation.goBack} />}>
      {useUser() ? (
        <Notifications />
      ) : (
        <EmptyState
          icon="notifications-outline"
          message="Sign in to see your alerts"
          action={{ label: 'Sign in', onPress: () => void visitSignIn() }}
        />
      )}
    </Screen>
  );
}

function Notifications(): ReactElement {
  const linkTo = useLinkTo();
  const focused = useIsFocused();
  const now = useNow();
  const inbox = useGetInboxInfiniteQuery();
  const [markRead] = useMarkReadMutation();
  const notifications = inbox.data?.pages.flatMap((page) => page.notifications);

  // Seeing the list reads it, but what was new stays marked for as long as the visit lasts.
  const [newIds, setNewIds] = useState<string[]>([]);
  const arrived = notifications?.filter(({ id, read }) => !read && !newIds.includes(id)) ?? [];
  if (arrived.length > 0) setNewIds([...newIds, ...arrived.map(({ id }) => id)]);

  const newestUnreadId = notifications?.find(({ read }) => !read)?.id;
  useEffect(() => {
    if (focused && newestUnreadId) void markRead(newestUnreadId);
  }, [focused, newestUnreadId, markRead]);

  return (
    <PagedList
      query={inbox}
      itemsOf={(page) => page.notifications}
      keyOf={({ id }) => id}
      renderRow={(notification, { next }) => (
        <NotificationRow
          notification={notification}
          now={now}
          isNew={newIds.includes(notification.id)}
          last={!next}
          onPress={() => linkTo(`/${alertPath(notification)}`)}
        />
      )}
      empty={
        <EmptyState
          icon="notifications-outline"
          message="No alerts yet"
          detail="Save a line and you will hear here when its wait changes or it ends."
        />
      }
    />
  );
}
