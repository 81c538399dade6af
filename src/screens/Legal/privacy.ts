import { FORMER_USER } from '../../../core/contract/account';
import { KEPT_FOR } from '../../../core/rules/retention';
import { DAY, HOUR } from '../../../core/time/durations';
import { formatCount } from '../../utils/formatCount';
import type { LegalText } from './LegalPage';

const span = (duration: number): string =>
  duration >= 2 * DAY ? formatCount(duration / DAY, 'day') : formatCount(duration / HOUR, 'hour');

export const privacy: LegalText = {
  title: 'Privacy policy',
  summary:
    'It has no ads and no analytics, and we sell nothing about you. Browsing needs no account. We keep what follows only to run the app and to stop abuse.',
  topics: [
    {
      title: 'Everyone can see',
      facts: [
        ['Your display name', 'It stands beside your wait reports, messages and reviews.'],
        [
          'What you post',
          'Reports, messages, reviews, lines and events, with any pin you drop. A report shows that you were near its line at that time. “I’m through” shows how long you waited, without your name.',
        ],
        [
          'What you ask',
          `The spot, line or place, without your name, which only moderators can see. Erased after ${span(KEPT_FOR.ask)}.`,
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
          'Saves, notes, itineraries, blocks and your home area, until you remove them. Moderators see flags without names, unless they act against someone for false flags.',
        ],
        ['Notifications', `Erased after ${span(KEPT_FOR.notification)}.`],
        [
          'Records that stop abuse',
          `A keyed hash of your address or id, by which aliases of one mailbox count as one person. When you posted, for ${span(KEPT_FOR.acceptedWrite)}. An unused sign-in code, for ${span(KEPT_FOR.signInCode)}. The network address that asked for it, for about ${span(KEPT_FOR.networkAddress)}.`,
        ],
        [
          'On this device',
          `A copy of your profile, saves and drafts, until you sign out. A device you haven't used for ${span(KEPT_FOR.unusedSession)} has to sign in again.`,
        ],
      ],
    },
    {
      title: 'Who else is involved',
      facts: [
        [
          'Maps',
          'On a phone, Apple or Google draws the map and learns which area you look at. So does a tile service in a browser, if we use one.',
        ],
        [
          'Signing in',
          'Our mail provider carries your sign-in code. Apple or Google knows when you sign in through it.',
        ],
        [
          'Hosting and the law',
          'Our hosting provider stores the data for us. We give it to nobody else, unless the law requires it.',
        ],
      ],
    },
    {
      title: 'When you delete your account',
      facts: [
        [
          'Erased at once',
          'Your profile, e-mail address or id, positions, lists, settings, notifications, pending flags and reviews. So are your messages, if you ask. Backups made before then still hold them.',
        ],
        [
          'Kept without your name',
          `Wait reports and messages, signed “${FORMER_USER}”, how long you took to get through lines, and the lines and events you added.`,
        ],
        [
          'A fingerprint of your mailbox',
          `A keyed hash of your address or id, with the times of your posts and your flags that were decided. It stops a new account from escaping a limit or a suspension. Erased ${span(KEPT_FOR.formerPerson)} after you delete your last account, or when your suspension ends.`,
        ],
      ],
    },
    {
      title: 'Your choices',
      facts: [
        [
          'Location and notifications',
          'Turn either off in your device’s settings. Without location you can still browse, but not report a wait.',
        ],
        [
          'Your data',
          'Edit or delete what you posted, or delete your account from this page. Contact support for a copy of your data, or to delete an account that you can’t sign in to.',
        ],
        [
          'Children',
          'Accounts are for people aged 13 or older. Tell us about a younger child’s, and we will delete it.',
        ],
      ],
    },
  ],
};
