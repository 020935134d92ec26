import { usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";

import PermissionGate from "../../components/admin/PermissionGate";
import ColumnStep from "../../components/imports/ColumnStep";
import FileStep from "../../components/imports/FileStep";
import PreviewStep from "../../components/imports/PreviewStep";
import ResultStep from "../../components/imports/ResultStep";
import Screen from "../../components/ui/Screen";
import { t } from "../../i18n";
import { joinParts } from "../../utils/text";

export default function CentreImportScreen() {
  const [{ file, table, indexes, preview, result }, setState] = useState({});
  const mergeState = (values) => setState((state) => ({ ...state, ...values }));
  const stepNumber = [file, preview].filter(Boolean).length + 1;

  useEffect(() => () => void file?.remove(), [file]);
  // Back returns to the previous step.
  usePreventRemove(Boolean(file) && !result, () => (preview ? mergeState({ preview: null }) : setState({})));

  function renderStep() {
    if (result) return <ResultStep result={result} />;
    if (preview) {
      return (
        <PreviewStep
          preview={preview}
          onImported={(result) => setState({ result })}
          onChooseFile={() => setState({})}
        />
      );
    }
    if (file) {
      return (
        <ColumnStep
          file={file}
          table={table}
          indexes={indexes}
          onChangeIndexes={(indexes) => mergeState({ indexes })}
          onPreview={(preview) => mergeState({ preview })}
        />
      );
    }
    return <FileStep onRead={(upload) => setState({ ...upload, indexes: upload.table.suggestedIndexes })} />;
  }

  return (
    <PermissionGate action="importCentres" title={t("imports.title")}>
      <Screen
        title={t("imports.title")}
        subtitle={!result && joinParts(t("imports.step", { number: stepNumber }), file?.name)}
      >
        {renderStep()}
      </Screen>
    </PermissionGate>
  );
}
