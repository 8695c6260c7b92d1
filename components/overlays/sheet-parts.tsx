import {
  BottomSheetBackdrop,
  useBottomSheet,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { createStylesHook } from '@/hooks/create-styles-hook';

/** The library's backdrop has only a tap gesture, so a `Pressable` serves screen readers too. */
export function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  const styles = useStyles();
  const { close } = useBottomSheet();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      pressBehavior="none"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      style={styles.backdrop}
    >
      <Pressable
        role="button"
        aria-label="Dismiss"
        onPress={() => close()}
        style={styles.dismissArea}
      />
    </BottomSheetBackdrop>
  );
}

/** The library's own background and handle are focus stops that read as "Bottom Sheet". */
export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

export function SheetHandle(): ReactNode {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = createStylesHook((colors) => ({
  backdrop: { backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginVertical: SPACING.smallGap,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  dismissArea: { flex: 1 },
}));
