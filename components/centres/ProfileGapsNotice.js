import { listProfileGaps } from "../../domain/centres";
import { t } from "../../i18n";
import Notice from "../ui/Notice";

export default function ProfileGapsNotice({ centre, onComplete }) {
  const gaps = listProfileGaps(centre);

  if (gaps.length === 0) {
    return null;
  }
  return (
    <Notice
      title={t("centres.detail.gaps.title")}
      message={gaps.map((field) => t(`centres.fields.${field}`)).join(", ")}
      actionLabel={t("centres.detail.gaps.action")}
      onAction={onComplete}
    />
  );
}
