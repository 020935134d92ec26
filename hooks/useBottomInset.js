import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { sizes, spacing } from "../theme";

/** Returns the height that the system bar, and on a tab the floating tab bar, cover at the bottom of the screen. */
export function useBottomInset() {
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  return useSafeAreaInsets().bottom + (isTab ? sizes.tabBar + spacing.md : 0);
}
