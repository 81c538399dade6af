import { useEffect, useRef } from 'react';
import type { Ask } from '../../../../core/contract/asks';
import { useOpenAsks } from '../../../store/asks/selectAsks';
import { showToast } from '../../../store/device/toasts';
import { useAppSelector } from '../../../store/hooks';
import { useLineTimer } from '../../../store/reviews/lineTimer';
import { formatAskers } from '../../../utils/formatAsk';
import { navigationRef } from '../navigationRef';
import { startAnswer } from './startAnswer';
import { useCanAnswer } from './useCanAnswer';

/** The map lists the ask itself, and a form is not to be interrupted. */
const UNPROMPTED_SCREENS = ['Map', 'Ask', 'NewLine', 'ReportWait', 'Review', 'EventForm', 'SignIn'];

function needsPrompt(ask: Ask): boolean {
  const route = navigationRef.getCurrentRoute();
  if (!route || UNPROMPTED_SCREENS.includes(route.name)) return false;
  const subjectIds: unknown[] = route.name === 'Chat' ? [] : Object.values(route.params ?? {});
  return !subjectIds.includes(ask.lineId) && !subjectIds.includes(ask.placeId);
}

function prompt(ask: Ask): void {
  const showOnMap = (): void =>
    navigationRef.navigate('Tabs', { screen: 'Map', params: { show: { ask } } }, { pop: true });
  const topic = ask.placeName ? `how long it is at ${ask.placeName}` : 'about a line near you';
  showToast(`${formatAskers(ask)} ${topic}`, {
    label: 'Answer',
    onPress: ask.placeName ? () => startAnswer(ask) : showOnMap,
  });
}

/** Tells the user once of each ask that they could answer, unless their screen shows it already. */
export function AskPrompter(): null {
  const ownIds = useAppSelector(({ asks }) => asks.ownIds);

  // The timer follows its own line, and prompts for the asks there.
  const timedLineId = useLineTimer()?.lineId;
  const answerable = useOpenAsks()
    .filter(useCanAnswer())
    .filter(({ lineId }) => lineId !== timedLineId);
  const seenIds = useRef(new Set<string>());
  useEffect(() => {
    const news = answerable.find(({ id }) => !seenIds.current.has(id) && !ownIds.includes(id));
    for (const { id } of answerable) seenIds.current.add(id);
    if (news && needsPrompt(news)) prompt(news);
  }, [answerable, ownIds]);
  return null;
}
