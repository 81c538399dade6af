import type { ReactElement } from 'react';
import { Banner } from '../../../component/ui/Banner';

export function SuspendedNotice(): ReactElement {
  return (
    <Banner
      tone="danger"
      message="A moderator has suspended this account"
      detail="You can still read everything, sign out or delete the account. You can't post, save or change settings."
    />
  );
}
