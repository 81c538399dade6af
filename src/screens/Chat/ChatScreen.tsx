import { type ReactElement, useRef, useState } from 'react';
import { isGone } from '../../api/refusal';
import { Banner } from '../../component/ui/Banner';
import { Screen } from '../../component/ui/Screen';
import { SignBand } from '../../component/ui/SignBand';
import { useOffline } from '../../store/connection/connection';
import { useLine } from '../../store/lines/useLine';
import type { ScreenProps } from '../../types/navigation';
import { Placeholder } from '../shared/loading/Placeholder';
import { Composer } from './Composer';
import { MessageList, type MessageListHandle } from './MessageList';

export function ChatScreen({ route, navigation }: ScreenProps<'Chat'>): ReactElement {
  const { pin, refusal, refetch, now } = useLine(route.params.lineId);
  // After a merge, the chat is that of the line which stayed.
  const lineId = pin?.id ?? route.params.lineId;
  const list = useRef<MessageListHandle>(null);
  // Held here, because the composer leaves while the line is hidden.
  const [draft, setDraft] = useState('');
  const offline = useOffline();

  return (
    <Screen
      testID="chat"
      scroll={false}
      header={
        <SignBand
          overline={pin && 'Chat'}
          title={pin?.title ?? 'Chat'}
          subtitle={pin?.placeName}
          onBack={navigation.goBack}
        />
      }
      footer={
        !isGone(refusal) && (
          <>
            {offline && (
              <Banner icon="cloud-offline-outline" message="Offline – this chat may be behind" />
            )}
            <Composer
              text={draft}
              onChange={setDraft}
              lineId={lineId}
              onSent={() => list.current?.scrollToOffset({ offset: 0, animated: false })}
            />
          </>
        )
      }
    >
      {isGone(refusal) ? (
        <Placeholder noun="line" refusal={refusal} heights={[]} onRetry={refetch} />
      ) : (
        <MessageList key={lineId} ref={list} lineId={lineId} now={now} />
      )}
    </Screen>
  );
}
