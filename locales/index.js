// The Hindi text is model-written and awaits review by a native speaker.
import en from "./en";
import hi from "./hi";

export const translations = { en, hi };
