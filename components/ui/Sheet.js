import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useContext, useEffect, useRef, useState } from "react";
import { BackHandler, Pressable, StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SheetContext } from "../../hooks/useSheets";
import { t } from "../../i18n";
import { colors, radii, spacing } from "../../theme";
import SheetHeader from "./SheetHeader";
import { useScrollToFocusedInput } from "./useScrollToFocusedInput";

export const SHEET_ANIMATION_MILLISECONDS = 220;
const ANIMATION_CONFIG = { duration: SHEET_ANIMATION_MILLISECONDS };
const TALL_SNAP_POINTS = ["100%"];

/**
 * The frame of a component opened with `openSheet`. It is as high as its content, which scrolls above a fixed `footer`.
 * With `isTall` it has the full height and `children` bring their own list.
 * `onDismissRequest` replaces closing by swipe, backdrop or back button.
 */
export default function Sheet({ footer, isTall, onDismissRequest, scrollRef, children, ...headerProps }) {
  const { isClosing, close } = useContext(SheetContext);
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  // The keyboard covers the system bar.
  const bottomInset = isKeyboardVisible ? 0 : insets.bottom;
  const sheetRef = useRef(null);
  const contentRef = useRef(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.value + 1 }));
  const dismiss = onDismissRequest ?? close;
  useBackButton(isClosing ? null : dismiss);
  useScrollToFocusedInput({ scrollRef, contentRef, delayMilliseconds: SHEET_ANIMATION_MILLISECONDS });

  useEffect(() => {
    if (isClosing) {
      sheetRef.current.forceClose();
    }
  }, [isClosing]);

  const header = headerProps.title ? <SheetHeader {...headerProps} /> : null;

  return (
    <>
      <Animated.View style={[styles.backdrop, backdropStyle]}>
        <Pressable role="button" aria-label={t("common.close")} onPress={dismiss} style={styles.fill} />
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        animatedIndex={animatedIndex}
        animationConfigs={ANIMATION_CONFIG}
        snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
        enableDynamicSizing={!isTall}
        enablePanDownToClose={!onDismissRequest}
        keyboardBlurBehavior="restore"
        topInset={insets.top + spacing.xl}
        onClose={close}
        backgroundStyle={styles.background}
        handleIndicatorStyle={styles.handle}
      >
        {isTall ? (
          <View style={[styles.content, styles.fill, { paddingBottom: footerHeight }]}>
            {header}
            {children}
          </View>
        ) : (
          <BottomSheetScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
            <View
              ref={contentRef}
              collapsable={false}
              style={[styles.content, { paddingBottom: footerHeight + spacing.sm }]}
            >
              {header}
              {children}
            </View>
          </BottomSheetScrollView>
        )}
        {/* Dynamic sizing measures the scroll content only, so the footer overlays padding of its own height. */}
        <View
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, { marginTop: -footerHeight, paddingBottom: bottomInset + (footer ? spacing.lg : 0) }]}
        >
          {footer}
        </View>
      </BottomSheet>
    </>
  );
}

// The newest listener runs first, so each sheet subscribes once and reads its current handler from a ref.
function useBackButton(onPress) {
  const onPressRef = useRef(onPress);

  useEffect(() => {
    onPressRef.current = onPress;
  });

  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onPressRef.current?.();
      return onPressRef.current !== null;
    });
    return () => subscription.remove();
  }, []);
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: { position: "absolute", inset: 0, backgroundColor: colors.backdrop },
  background: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet, backgroundColor: colors.card },
  handle: { width: 44, height: 5, backgroundColor: colors.inputBorder },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm, backgroundColor: colors.card },
});
