import { usePreventRemove } from "@react-navigation/native";
import { useState } from "react";

import { countImportItems, selectImportItems } from "../../domain/centreImport";
import { useAction } from "../../hooks/useAction";
import { useSnackbar } from "../../hooks/useSnackbar";
import { useWorkspace } from "../../hooks/useWorkspace";
import { t } from "../../i18n";
import { createCentreImport } from "../../sync/centreImport";
import { formatImportError } from "../../utils/importText";
import { formatCount } from "../../utils/text";
import LabelledProgressBar from "../charts/LabelledProgressBar";
import Button from "../ui/Button";
import Footer from "../ui/Footer";
import Notice from "../ui/Notice";
import PreviewCounts from "./PreviewCounts";
import PreviewList from "./PreviewList";

export default function PreviewStep({ preview, onImported, onChooseFile, onBack }) {
  const workspace = useWorkspace();
  const { showSnackbar } = useSnackbar();
  const [shouldReissueCodes, setShouldReissueCodes] = useState(false);
  const [startedImport, setStartedImport] = useState(null);
  const [savedCount, setSavedCount] = useState(0);
  const items = selectImportItems(preview, { shouldReissueCodes });
  const itemCount = countImportItems(items);
  const progressText = t("imports.preview.progress", { done: formatCount(savedCount), total: formatCount(itemCount) });

  async function runImport() {
    const centreImport = startedImport ?? createCentreImport(workspace, items);
    setStartedImport(centreImport);
    onImported(await centreImport.run(setSavedCount));
  }
  const importing = useAction(runImport, { formatError: formatImportError });

  // The invitation codes are returned once, so the screen must stay mounted until a running import has its result.
  usePreventRemove(true, () =>
    importing.isRunning ? showSnackbar(t("imports.preview.stillRunning"), "warning") : onBack(),
  );

  const header = (
    <>
      <PreviewCounts
        preview={preview}
        shouldReissueCodes={shouldReissueCodes}
        onChangeReissue={!startedImport && setShouldReissueCodes}
      />
      {itemCount === 0 && <Notice message={t("imports.preview.nothing")} />}
      {preview.problems.length > 0 && (
        <Notice
          tone="moderate"
          title={t("imports.preview.skippedTitle", { number: formatCount(preview.problems.length) })}
          message={t("imports.preview.skippedMessage")}
        />
      )}
    </>
  );

  return (
    <>
      <PreviewList preview={preview} header={header} />
      <Footer>
        {startedImport && <LabelledProgressBar label={progressText} value={savedCount} total={itemCount} />}
        {importing.errorMessage && <Notice tone="severe" message={importing.errorMessage} />}
        {itemCount > 0 ? (
          <Button
            label={t(importing.errorMessage ? "imports.preview.resume" : "imports.preview.action")}
            isLoading={importing.isRunning}
            onPress={() => importing.run()}
          />
        ) : (
          <Button label={t("imports.chooseAnotherFile")} onPress={onChooseFile} />
        )}
      </Footer>
    </>
  );
}
