import type { ReactNode } from 'react';

import { useStackNavigation } from '@/hooks/use-stack-navigation';

import { IconButton } from '../ui/icon-button';

export function CloseButton(): ReactNode {
  const { goBack } = useStackNavigation();
  return <IconButton icon="x" label="Close" onPress={goBack} />;
}
