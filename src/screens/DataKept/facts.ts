import { FORMER_USER } from '../../../core/contract/account';
import { KEPT_FOR } from '../../../core/rules/retention';
import { DAY, HOUR } from '../../../core/time/durations';
import { formatCount } from '../../utils/formatCount';

interface Topic {
  title: string;
  facts: [what: string, detail: string][];
}

const span = (duration: number): string =>
  duration > DAY ? formatCount(duration / DAY, 'day') : formatCount(duration / HOUR, 'hour');

export const topics: Topic[] = [
  {
    title: 'Everyone can see',
    facts: [
      ['Your display name', 'It stands beside your wait reports, messages and reviews.'],
      [
        'What you post',
        'Reports, messages, reviews, lines and events, with any pin you drop. A report shows that you were near its line at that time.',
      ],
    ],
  },
  {
    title: 'No other user can see',
    facts: [
      [
        'How you sign in',
        'Your e-mail address, or the id that Apple or Google gives us. We keep no name or address from either.',
      ],
      [
        'Where you stood',
        `Your position when you report a wait, to check that you are at the line. Erased after ${span(KEPT_FOR.reportPosition)}. What you search for and look at on the map is not stored.`,
      ],
      [
        'Your lists and settings',
        'Saves, notes, itineraries, blocks and your home area, until you remove them. Moderators see that something was flagged, not who flagged it.',
      ],
      ['Notifications', `Erased after ${span(KEPT_FOR.notification)}.`],
      [
        'Records that stop abuse',
        `When you posted, for ${span(KEPT_FOR.receipt)}. An unused sign-in code, for ${span(KEPT_FOR.signInCode)}. The network address that asked for it, for about ${span(KEPT_FOR.networkAddress)}.`,
      ],
      [
        'On this device',
        `A copy of your profile, saves and drafts, until you sign out. A device you haven't used for ${span(KEPT_FOR.unusedSession)} has to sign in again.`,
      ],
    ],
  },
  {
    title: 'When you delete your account',
    facts: [
      [
        'Erased at once',
        'Your profile, e-mail address or id, positions, lists, settings, notifications, flags and reviews. So are your messages, if you ask. Backups made before then still hold them.',
      ],
      [
        'Kept without your name',
        `Wait reports and messages, signed “${FORMER_USER}”, and the lines and events you added.`,
      ],
    ],
  },
];
