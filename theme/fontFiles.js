// Each weight is imported by its own path: a package's index would bundle all of its weights.
import { Mukta_400Regular } from "@expo-google-fonts/mukta/400Regular";
import { Mukta_600SemiBold } from "@expo-google-fonts/mukta/600SemiBold";
import { Mukta_700Bold } from "@expo-google-fonts/mukta/700Bold";
import { PlusJakartaSans_400Regular } from "@expo-google-fonts/plus-jakarta-sans/400Regular";
import { PlusJakartaSans_600SemiBold } from "@expo-google-fonts/plus-jakarta-sans/600SemiBold";
import { PlusJakartaSans_700Bold } from "@expo-google-fonts/plus-jakarta-sans/700Bold";
import Ionicons from "@expo/vector-icons/Ionicons";

export const fontFiles = {
  Mukta_400Regular,
  Mukta_600SemiBold,
  Mukta_700Bold,
  PlusJakartaSans_400Regular,
  PlusJakartaSans_600SemiBold,
  PlusJakartaSans_700Bold,
  ...Ionicons.font,
};
