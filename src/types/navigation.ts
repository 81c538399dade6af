import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Ask } from '../../core/contract/asks';
import type { Category, Pin } from '../../core/contract/lines';
import type { Place } from '../../core/contract/places';
import type { Point } from '../../core/rules/geo';
import type { WeekHour } from './weekHour';

export type MapSubject = { line: Pin } | { place: Place } | { ask: Ask };

// React Navigation needs type aliases here: an interface has no implicit index signature.
export type TabParams = {
  /** `show` is opened once, then cleared. */
  Map: { show?: MapSubject } | undefined;
  Saved: undefined;
  Calendar: undefined;
  Itinerary: undefined;
  Profile: undefined;
};

export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  SignIn: { reason?: string } | undefined;
  /** Matches nearer to `near` come first. */
  Search: { near: Point };
  /** `known` is shown until the server answers. */
  Place: { placeId: string; known?: Place };
  /** The usual waits open on `usualAt`, if it is given. */
  LineDetail: { lineId: string; usualAt?: WeekHour };
  /** The dial starts at `waitMin`. A report leads to Line detail, unless `thenGoBack` is set. */
  ReportWait: { lineId: string; waitMin?: number; soldOut?: boolean; thenGoBack?: boolean };
  /** The line whose timer is running. */
  InLine: undefined;
  /** "What's that line?" about `point`, or else about where the user stands. */
  Ask: { point?: Point } | undefined;
  /** With neither `place` nor `point`, the form offers the places around the user. It answers `ask`. */
  NewLine:
    | { place?: Place; point?: Point; placeName?: string; category?: Category; ask?: Ask }
    | undefined;
  Review: { lineId: string };
  Reviews: { lineId: string };
  WaitedLines: undefined;
  MyReviews: undefined;
  Inbox: undefined;
  Chat: { lineId: string };
  EventDetail: { eventId: string };
  /** Edits the event named, or starts a new one on `day`. */
  EventForm: { eventId?: string; day?: string } | undefined;
  ItineraryDetail: { itineraryId: string };
  Moderation: undefined;
  Blocked: undefined;
  Terms: undefined;
  Privacy: undefined;
};

export type ScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation types useNavigation
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParams {}
  }
}
