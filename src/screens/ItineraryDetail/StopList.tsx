import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RenderItemParams } from 'react-native-draggable-flatlist';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Itinerary, Stop } from '../../../core/contract/itineraries';
import { canCheckIn } from '../../../core/rules/checkIn';
import { ReorderList } from '../../component/itinerary/ReorderList';
import { SwipeToRemove } from '../../component/itinerary/SwipeToRemove';
import { space } from '../../component/theme/tokens';
import { Text } from '../../component/ui/Text';
import { showToast } from '../../store/device/toasts';
import { formatDay } from '../../utils/days';
import { titleOf } from '../../utils/formatGone';
import { findStop } from '../../utils/itineraryEdit';
import { haptics } from '../../utils/platform/haptics';
import { PlanSheet } from './PlanSheet';
import { StopCard } from './StopCard';
import { StopMenu } from './StopMenu';
import { useEdit } from './useEdit';

interface Props {
  itinerary: Itinerary;
  /** Without the edits that are still on their way. */
  saved: Itinerary;
  now: number;
}

export function StopList({ itinerary, saved, now }: Props): ReactElement {
  const { date, stops } = itinerary;
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const edit = useEdit(itinerary.id);
  const [sheet, setSheet] = useState<{ kind: 'plan' | 'menu'; targetId: string } | null>(null);
  const sheetStop = sheet && findStop(itinerary, sheet.targetId);
  const close = (): void => setSheet(null);

  const move = ({ targetId }: Stop, order: number): void => edit({ kind: 'move', targetId, order });

  function remove(stop: Stop): void {
    edit({ kind: 'remove', targetId: stop.targetId });
    const undo = { label: 'Undo', onPress: () => edit({ kind: 'add', stop }) };
    showToast(`Removed ${titleOf(stop)}`, undo);
  }

  function renderStop({ item: stop, drag, isActive }: RenderItemParams<Stop>): ReactElement {
    const { targetId } = stop;
    const canReview = stop.line && stop.checkedIn && findStop(saved, targetId)?.checkedIn;
    return (
      <View style={styles.cell}>
        <SwipeToRemove onRemove={() => remove(stop)}>
          <StopCard
            stop={stop}
            date={date}
            now={now}
            lifted={isActive}
            onGrab={drag}
            onPlan={() => setSheet({ kind: 'plan', targetId })}
            onMore={() => setSheet({ kind: 'menu', targetId })}
            onCheckIn={(checkedIn) => edit({ kind: 'update', targetId, change: { checkedIn } })}
            onReview={
              canReview ? () => navigation.navigate('Review', { lineId: targetId }) : undefined
            }
          />
        </SwipeToRemove>
      </View>
    );
  }

  const checkInHint = canCheckIn(date, now)
    ? 'Check in at a line to review it.'
    : `Check-in opens on ${formatDay(date)}.`;
  return (
    <>
      <ReorderList
        testID="stops"
        data={stops}
        keyExtractor={({ targetId }) => targetId}
        renderItem={renderStop}
        onDragBegin={() => haptics.selection()}
        onMove={move}
        contentContainerStyle={{ paddingBottom: bottom + space.lg }}
        ListFooterComponent={
          <Text center variant="meta" color="muted" style={styles.hint}>
            {`Drag a handle to reorder, or swipe left to remove.\n${checkInHint}`}
          </Text>
        }
      />
      {sheetStop && sheet.kind === 'plan' && (
        <PlanSheet
          itinerary={itinerary}
          stop={sheetStop}
          onPlan={(plannedAt) =>
            edit({ kind: 'update', targetId: sheet.targetId, change: { plannedAt } })
          }
          onClose={close}
        />
      )}
      {sheetStop && sheet.kind === 'menu' && (
        <StopMenu
          stop={sheetStop}
          stopCount={stops.length}
          onMove={(order) => move(sheetStop, order)}
          onRemove={() => remove(sheetStop)}
          onClose={close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  hint: { padding: space.lg },
});
