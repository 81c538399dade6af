import { AskScreen } from '../Ask/AskScreen';
import { BlockedScreen } from '../Blocked/BlockedScreen';
import { CalendarScreen } from '../Calendar/CalendarScreen';
import { ChatScreen } from '../Chat/ChatScreen';
import { EventDetailScreen } from '../EventDetail/EventDetailScreen';
import { EventFormScreen } from '../EventForm/EventFormScreen';
import { InboxScreen } from '../Inbox/InboxScreen';
import { InLineScreen } from '../InLine/InLineScreen';
import { ItinerariesScreen } from '../Itineraries/ItinerariesScreen';
import { PrivacyScreen } from '../Legal/PrivacyScreen';
import { TermsScreen } from '../Legal/TermsScreen';
import { ModerationScreen } from '../Moderation/ModerationScreen';
import { MyReviewsScreen } from '../MyReviews/MyReviewsScreen';
import { NewLineScreen } from '../NewLine/NewLineScreen';
import { PlaceScreen } from '../Place/PlaceScreen';
import { ProfileScreen } from '../Profile/ProfileScreen';
import { ReportWaitScreen } from '../ReportWait/ReportWaitScreen';
import { ReviewScreen } from '../Review/ReviewScreen';
import { ReviewsScreen } from '../Reviews/ReviewsScreen';
import { SavedScreen } from '../Saved/SavedScreen';
import { SearchScreen } from '../Search/SearchScreen';
import { SignInScreen } from '../SignIn/SignInScreen';
import { WaitedLinesScreen } from '../WaitedLines/WaitedLinesScreen';
import { LineDetailRoute } from './LineDetailRoute';

/** The screens that a launch does without, by route. Reach them through `deferred`. */
export const laterScreens = {
  Saved: SavedScreen,
  Calendar: CalendarScreen,
  Itinerary: ItinerariesScreen,
  Profile: ProfileScreen,
  Search: SearchScreen,
  Place: PlaceScreen,
  LineDetail: LineDetailRoute,
  InLine: InLineScreen,
  Review: ReviewScreen,
  Reviews: ReviewsScreen,
  WaitedLines: WaitedLinesScreen,
  MyReviews: MyReviewsScreen,
  Chat: ChatScreen,
  Moderation: ModerationScreen,
  Blocked: BlockedScreen,
  EventDetail: EventDetailScreen,
  EventForm: EventFormScreen,
  NewLine: NewLineScreen,
  Ask: AskScreen,
  Inbox: InboxScreen,
  ReportWait: ReportWaitScreen,
  SignIn: SignInScreen,
  Terms: TermsScreen,
  Privacy: PrivacyScreen,
};

export type LaterScreens = typeof laterScreens;
