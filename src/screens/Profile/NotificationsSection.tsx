import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import type { User } from '../../../core/contract/account';
import { NEARBY_EVENT_RADIUS_M } from '../../../core/rules/eventStatus';
import { useSearchPlacesQuery } from '../../api/places';
import { makeStyles } from '../../component/theme/makeStyles';
import { Banner } from '../../component/ui/Banner';
import { Card } from '../../component/ui/Card';
import { ListRow } from '../../component/ui/ListRow';
import { SectionHeading } from '../../component/ui/SectionHeading';
import { formatDistance } from '../../utils/formatDistance';
import { AlertToggle } from '../shared/alerts/AlertToggle';
import { NotificationsOffNotice } from '../shared/alerts/NotificationsOffNotice';
import { SavedAlertsToggle } from '../shared/alerts/SavedAlertsToggle';
import { TestAlertRow } from '../shared/alerts/TestAlertRow';
import { HomeAreaSheet } from './HomeAreaSheet';

export function NotificationsSection({ user }: { user: User }): ReactElement {
  const styles = useStyles();

  const [choosingHome, setChoosingHome] = useState(false);
  const chooseHome = (): void => setChoosingHome(true);
  const home = useHomeName(user.homeArea);
  return (
    <>
      <SectionHeading title="Notifications" />
      <NotificationsOffNotice />
      <Card rows>
        <SavedAlertsToggle />
        <View style={styles.rule} />
        <AlertToggle channel="replies" label="Chat replies" detail="Someone mentions your name" />
        <View style={styles.rule} />
        <AlertToggle
          channel="nearby"
          label="New events nearby"
          detail={`Within ${formatDistance(NEARBY_EVENT_RADIUS_M)} of your home area`}
        />
        {user.notifyNearby && !user.homeArea ? (
          <Banner
            tone="info"
            message="This needs a home area"
            action={{ label: 'Choose', onPress: chooseHome }}
          />
        ) : (
          <>
            <View style={styles.rule} />
            <ListRow title="Home area" detail={home} onPress={chooseHome} />
          </>
        )}
        <TestAlertRow last />
      </Card>
      {choosingHome && (
        <HomeAreaSheet isSet={!!user.homeArea} onClose={() => setChoosingHome(false)} />
      )}
    </>
  );
}

/** The account holds only a point, so it is named after the closest place. */
function useHomeName(homeArea: User['homeArea']): string {
  const { currentData } = useSearchPlacesQuery({ q: '', ...homeArea }, { skip: !homeArea });
  if (!homeArea) return 'Not set';
  const closest = currentData?.places[0];
  return closest ? `Around ${closest.name}` : 'Set';
}

const useStyles = makeStyles(({ colors }) => ({
  rule: { height: 1, backgroundColor: colors.hairline },
}));
