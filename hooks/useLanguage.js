import { getLocales } from "expo-localization";
import { useSyncExternalStore } from "react";

import { getLanguage, setLanguage, subscribeToLanguage } from "../i18n";
import { useServices } from "./useServices";

const STORAGE_KEY = "language";

/** Applies the language that the user chose, else the phone's. */
export async function restoreLanguage(settingsStorage) {
  const phoneLanguage = getLocales()[0].languageCode === "hi" ? "hi" : "en";
  setLanguage((await settingsStorage.getItem(STORAGE_KEY)) ?? phoneLanguage);
}

export function useLanguage() {
  const { settingsStorage } = useServices();
  const language = useSyncExternalStore(subscribeToLanguage, getLanguage);

  async function changeLanguage(chosenLanguage) {
    setLanguage(chosenLanguage);
    await settingsStorage.setItem(STORAGE_KEY, chosenLanguage);
  }

  return { language, changeLanguage };
}
