import { t } from "../../i18n";
import { formatCount } from "../../utils/text";
import Notice from "../ui/Notice";

/** Says that totals are incomplete while the server's summaries of some centres have not arrived. */
export default function UnavailableNotice({ report: { unavailableCount } }) {
  if (unavailableCount === 0) {
    return null;
  }
  const title = t("reports.unavailable.title", { count: unavailableCount, amount: formatCount(unavailableCount) });
  return <Notice tone="moderate" title={title} message={t("reports.unavailable.message")} />;
}
