import type { LegalText } from './LegalPage';

export const terms: LegalText = {
  title: 'Terms of use',
  summary:
    'By signing in you accept these terms. There is no tolerance for objectionable content or abusive users.',
  topics: [
    {
      title: 'Objectionable content',
      facts: [
        [
          'Hate and abuse',
          'No slurs, threats, bullying or harassment, and no attacks on people for who they are.',
        ],
        [
          'Sex, violence and crime',
          'Nothing sexually explicit, nothing that encourages violence or self-harm, and nothing illegal. Keep swearing out of names and titles.',
        ],
        [
          'Other people’s privacy and work',
          'Don’t name, describe or track a stranger in a line. Don’t post personal details, or words that aren’t yours to share.',
        ],
        [
          'Lies and spam',
          'No made-up waits, lines or flags, no reviews of your own or a rival’s business, and no ads.',
        ],
        [
          'Posing',
          'Don’t pass yourself off as a moderator, a business or anyone else. Real moderators have a badge.',
        ],
      ],
    },
    {
      title: 'How we keep it out',
      facts: [
        ['A word filter', 'It refuses some words, and sends others to a moderator.'],
        [
          'Flag and block',
          'You can flag any line, event, report, message or review, and block whoever wrote a report, message or review.',
        ],
        [
          'Moderators',
          'They look at flagged posts within 24 hours, remove what breaks these terms, and can suspend its author. Contact support if you think they got it wrong.',
        ],
      ],
    },
    {
      title: 'Using the app',
      facts: [
        [
          'Your account',
          'You must be 13 or older. Don’t use more accounts to get around a limit or a suspension. You can delete yours at any time.',
        ],
        [
          'What you post',
          'It stays yours, and you answer for it. You let us store it, show it to everyone and work out waits from it, free of charge. The privacy policy says what stays after you leave.',
        ],
        [
          'Waits are estimates',
          'They come from other people and can be wrong, and alerts can be late. The app comes as it is, with no warranty. As far as the law allows, we are not liable for what you lose by relying on it.',
        ],
        [
          'Changes',
          'We may change or close the service. Changes to these terms appear on this page. If you don’t accept them, stop posting or delete your account.',
        ],
      ],
    },
  ],
};
