import type { ReactElement } from 'react';
import { LegalPage } from './LegalPage';
import { terms } from './terms';

export function TermsScreen(): ReactElement {
  return <LegalPage text={terms} />;
}
