import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { BackHandler, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Easing, ReduceMotion, useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ANIMATION_DURATION_MS, MAX_CONTENT_WIDTH, SPACING } from '@/constants/layout';

import { SheetBackdrop, SheetBackground, SheetHandle } from './sheet-parts';

const SLIDE_ANIMATION = { duration: ANIMATION_DURATION_MS, easing: Easing.out(Easing.cubic) };
const INSTANT_ANIMATION = { duration: 1 };

interface SheetProps {
  /** Called after the sheet has left the screen. The parent must then unmount it. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * Opens when mounted; its content closes it through `useBottomSheet().close`. It is mounted per
 * opening because a closed sheet can block touches (gorhom/react-native-bottom-sheet#2342).
 */
export function Sheet({ onClose, children }: SheetProps): ReactNode {
  const sheetRef = useRef<BottomSheet>(null);
  const insets = useSafeAreaInsets();
  const marginHorizontal = Math.max(0, (useWindowDimensions().width - MAX_CONTENT_WIDTH) / 2);
  const animation = useReducedMotion() ? INSTANT_ANIMATION : SLIDE_ANIMATION;

  // Needed until the library handles Android back (gorhom/react-native-bottom-sheet#1818).
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      sheetRef.current?.close();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <BottomSheet
      ref={sheetRef}
      onClose={onClose}
      enablePanDownToClose
      topInset={insets.top + SPACING.screenMargin}
      // The default merges the content into one element (gorhom/react-native-bottom-sheet#1994).
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      // A skipped animation can leave the sheet closed (gorhom/react-native-bottom-sheet#1560).
      overrideReduceMotion={ReduceMotion.Never}
      animationConfigs={animation}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      style={{ marginHorizontal }}
    >
      <BottomSheetScrollView alwaysBounceVertical={false}>
        <View
          collapsable={false}
          onAccessibilityEscape={() => sheetRef.current?.close()}
          style={[styles.content, { paddingBottom: insets.bottom + SPACING.gap }]}
        >
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.gap,
    paddingHorizontal: SPACING.screenMargin,
    paddingTop: SPACING.smallGap,
  },
});
