import states from "../data/states.json";
import { getRegionPath } from "../domain/regionTree";
import { getLanguage, t } from "../i18n";
import { formatCount } from "./text";

/** "Barabanki › Dewa" */
export function formatRegionPath(tree, regionId) {
  return getRegionPath(tree, regionId)
    .map(({ name }) => name)
    .join(" › ");
}

/** Records hold the English name of a state. One that is not in the list is shown as it is. */
export function formatState(englishName) {
  return states.find(({ en }) => en === englishName)?.[getLanguage()] ?? englishName;
}

/** The other language's name is the subtitle, so the search finds a state typed in either script. */
export function getStateOptions() {
  const [language, otherLanguage] = getLanguage() === "hi" ? ["hi", "en"] : ["en", "hi"];
  return states.map((state) => ({ value: state.en, label: state[language], subtitle: state[otherLanguage] }));
}

/** "Dewa, Barabanki, Uttar Pradesh" */
export function formatAddress({ village, district, state }) {
  return [village, district, formatState(state)].filter(Boolean).join(", ");
}

export function formatDownloadProgress(recordCount) {
  return recordCount > 0
    ? t("centres.download.progress", { records: formatCount(recordCount) })
    : t("centres.download.hint");
}
