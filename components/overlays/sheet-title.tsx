import type { ReactNode } from 'react';

import { useAnnouncement } from '@/hooks/use-announcement';

import { Text } from '../ui/text';

/** Announced, because a screen reader gives no other sign that a sheet has opened. */
export function SheetTitle({ children }: { children: string }): ReactNode {
  useAnnouncement(children);
  return (
    <Text variant="title" role="heading">
      {children}
    </Text>
  );
}
