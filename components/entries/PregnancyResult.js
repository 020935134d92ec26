import { t } from "../../i18n";
import { listPregnancyBadges } from "../../utils/entryText";
import { joinParts } from "../../utils/text";
import Notice from "../ui/Notice";

/** The anaemia and blood pressure results of the `data` of a pregnancy check, with advice. */
export default function PregnancyResult({ data }) {
  const badges = listPregnancyBadges(data);
  const tone = ["severe", "moderate", "normal"].find((candidate) => badges.some((badge) => badge.tone === candidate));

  if (!tone) {
    return null;
  }
  return (
    <Notice
      tone={tone}
      title={joinParts(...badges.map(({ label }) => label))}
      message={t(`entries.pregnancyAdvice.${tone}`)}
    />
  );
}
