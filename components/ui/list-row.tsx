import type { ReactNode } from 'react';

import { Icon } from './icon';
import { PressableRow } from './pressable-row';
import { RowContent, type RowContentProps } from './row-content';

interface ListRowProps extends RowContentProps {
  onPress: () => void;
  /** Read after the title and subtitle, for state that the row shows only as graphics. */
  accessibilityDetail?: string;
  disabled?: boolean;
}

/** A tappable row. It ends in a chevron unless `trailing` is given. */
export function ListRow({
  onPress,
  accessibilityDetail,
  disabled,
  ...content
}: ListRowProps): ReactNode {
  const label = [content.title, content.subtitle, accessibilityDetail].filter(Boolean).join(', ');
  return (
    <PressableRow accessibilityLabel={label} onPress={onPress} disabled={disabled}>
      <RowContent trailing={<Icon name="chevron-right" />} {...content} />
    </PressableRow>
  );
}
