import type { ComponentProps, ReactElement } from 'react';
import { Sheet } from '../../../component/ui/Sheet';
import { useUser } from '../../../store/session/session';
import { SuspendedNotice } from '../account/SuspendedNotice';

/** A sheet that holds a form. A suspended user, whose form would be refused, is told why instead. */
export function WriteSheet(props: ComponentProps<typeof Sheet>): ReactElement {
  if (!useUser()?.suspended) return <Sheet {...props} />;
  return (
    <Sheet {...props} footer={undefined} dirty={false}>
      <SuspendedNotice />
    </Sheet>
  );
}
