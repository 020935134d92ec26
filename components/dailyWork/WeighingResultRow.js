import { useSheets } from "../../hooks/useSheets";
import { t } from "../../i18n";
import { formatFinding } from "../../utils/beneficiaryText";
import { formatEntrySummary } from "../../utils/entryText";
import { formatEnum } from "../../utils/enumText";
import { joinLines } from "../../utils/text";
import BeneficiaryRow from "../beneficiaries/BeneficiaryRow";
import EntryDetailSheet from "../entries/EntryDetailSheet";
import EntrySheet from "../entries/EntrySheet";
import Badge from "../ui/Badge";
import Button from "../ui/Button";

/** A measured child of listWeighingRows. A tap opens her entry, and a flagged child has a button for the referral. */
export default function WeighingResultRow({ row: { child, entry, status, flags, isReferred } }) {
  const { openSheet } = useSheets();
  const openEntry = () => openSheet(EntryDetailSheet, { beneficiary: child, entryId: entry.id });
  const openReferral = () =>
    openSheet(EntrySheet, { beneficiary: child, kind: "health", initialData: { type: "referral" } });

  if (flags.length === 0) {
    return (
      <BeneficiaryRow
        beneficiary={child}
        subtitle={formatEntrySummary(entry)}
        trailing={status && <Badge tone={status} label={formatEnum("nutritionStatus", status)} />}
        onPress={openEntry}
      />
    );
  }

  return (
    <BeneficiaryRow
      beneficiary={child}
      subtitle={joinLines(...flags.map(formatFinding))}
      canTruncateSubtitle={false}
      trailing={isReferred && <Badge tone="information" label={t("dailyWork.weighing.referred")} />}
      action={
        !isReferred && (
          <Button
            isCompact
            variant="dangerSecondary"
            label={t("dailyWork.weighing.refer")}
            aria-label={t("dailyWork.weighing.referChild", { name: child.name })}
            onPress={openReferral}
          />
        )
      }
      onPress={openEntry}
    />
  );
}
