import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";

import { exportInvitationCodes } from "../../exports/importFiles";
import { useShareExport } from "../../hooks/useShareExport";
import { useSheets } from "../../hooks/useSheets";
import { t } from "../../i18n";
import { formatCount } from "../../utils/text";
import Button from "../ui/Button";
import ConfirmationSheet from "../ui/ConfirmationSheet";
import EmptyState from "../ui/EmptyState";
import Footer from "../ui/Footer";
import Notice from "../ui/Notice";
import ScrollContent from "../ui/ScrollContent";

export default function ResultStep({ result: { centreCount, refusedCount, invitations } }) {
  const navigation = useNavigation();
  const { openSheet } = useSheets();
  const sharing = useShareExport(exportInvitationCodes, invitations);
  const [isSharingStarted, setIsSharingStarted] = useState(false);
  const hasSharedCodes = isSharingStarted && !sharing.isRunning && !sharing.errorMessage;
  const hasCodes = invitations.length > 0;

  usePreventRemove(hasCodes && !hasSharedCodes, ({ data }) =>
    openSheet(ConfirmationSheet, {
      icon: "key-outline",
      title: t("imports.result.leaveTitle"),
      message: t("imports.result.leaveMessage"),
      confirmLabel: t("imports.result.leave"),
      onConfirm: () => navigation.dispatch(data.action),
    }),
  );

  function shareCodes() {
    setIsSharingStarted(true);
    sharing.run();
  }

  return (
    <>
      <ScrollContent>
        <EmptyState
          picture="celebration"
          title={t("imports.result.title")}
          message={t("imports.result.message", {
            centres: formatCount(centreCount),
            workers: formatCount(invitations.length),
          })}
        />
        {refusedCount > 0 && (
          <Notice tone="moderate" message={t("imports.result.refused", { number: formatCount(refusedCount) })} />
        )}
        {hasCodes && (
          <Notice icon="key" title={t("imports.result.codesTitle")} message={t("imports.result.codesMessage")} />
        )}
      </ScrollContent>
      <Footer>
        {hasCodes && (
          <Button
            icon="share-outline"
            label={t("imports.result.shareCodes")}
            isLoading={sharing.isRunning}
            onPress={shareCodes}
          />
        )}
        <Button
          variant={hasCodes ? "secondary" : "primary"}
          label={t("common.done")}
          onPress={() => navigation.goBack()}
        />
      </Footer>
    </>
  );
}
