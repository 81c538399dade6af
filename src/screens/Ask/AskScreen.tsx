import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import type { NewAsk } from '../../../core/contract/asks';
import { Refusal } from '../../../core/contract/errors';
import { isInsideCity } from '../../../core/rules/cityLimit';
import type { Point } from '../../../core/rules/geo';
import { CrowdSizes } from '../../component/ask/CrowdSizes';
import { Banner } from '../../component/ui/Banner';
import { Text } from '../../component/ui/Text';
import { locateUser, useFollowPosition } from '../../store/device/position';
import { useAppDispatch } from '../../store/hooks';
import type { AppThunk } from '../../store/store';
import type { ScreenProps } from '../../types/navigation';
import { WHAT_LINE } from '../../utils/formatAsk';
import { useSendAsk } from '../shared/asks/useSendAsk';
import { WriteSheet } from '../shared/writing/WriteSheet';

/** To about 10 m, which is enough to find a crowd by. */
const rounded = (degrees: number): number => Number(degrees.toFixed(4));

const locateSpot = (): AppThunk<Promise<Point>> => async (dispatch) => {
  const here = await dispatch(locateUser());
  if (here.ok && here.fix.quality !== 'approximate') return here.fix;
  throw new Refusal('TOO_FAR', {
    message: "We can't tell where you are. Press and hold the map where the line is, and ask there",
  });
};

export function AskScreen({ route, navigation }: ScreenProps<'Ask'>): ReactElement {
  const point = route.params?.point;
  const dispatch = useAppDispatch();
  const [chosen, setChosen] = useState<number | null>(null);

  // Locating starts now, so that the fix is ready by the time a size is chosen.
  useFollowPosition(!point);
  useEffect(() => void (point ?? dispatch(locateUser())), [point, dispatch]);

  async function draftAsk(peopleCount: number): Promise<NewAsk> {
    const { lat, lon } = point ?? (await dispatch(locateSpot()));
    const spot = { lat: rounded(lat), lon: rounded(lon) };
    if (!isInsideCity(spot)) throw new Refusal('OUTSIDE_CITY');
    return { ...spot, peopleCount };
  }
  const { run, busy, refusal } = useSendAsk(draftAsk, (ask) =>
    navigation.popTo('Tabs', { screen: 'Map', params: { show: { ask } } }),
  );

  return (
    <WriteSheet
      asScreen
      visible={useIsFocused()}
      title={WHAT_LINE}
      subtitle={`A “?” goes on the map ${point ? 'at your pin' : 'where you are'}, without your name. We'll tell you the answer.`}
      onClose={navigation.goBack}
    >
      <Text variant="label">How many people are waiting?</Text>
      <CrowdSizes
        sending={busy ? chosen : null}
        onPress={(peopleCount) => {
          setChosen(peopleCount);
          void run(peopleCount);
        }}
      />
      {refusal && <Banner tone="danger" message={refusal.message} />}
    </WriteSheet>
  );
}
