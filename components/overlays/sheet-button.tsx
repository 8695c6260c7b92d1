import type { ReactNode } from 'react';

import { SheetPressable } from './sheet-pressable';
import { Button, type ButtonProps } from '../ui/button';

export function SheetButton(props: ButtonProps): ReactNode {
  return <Button {...props} pressableComponent={SheetPressable} />;
}
