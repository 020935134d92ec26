import { useEffect, useState } from "react";

import PermissionGate from "../../components/admin/PermissionGate";
import ColumnStep from "../../components/imports/ColumnStep";
import FileStep from "../../components/imports/FileStep";
import PreviewStep from "../../components/imports/PreviewStep";
import ResultStep from "../../components/imports/ResultStep";
import ProgressBar from "../../components/ui/ProgressBar";
import Screen from "../../components/ui/Screen";
import { t } from "../../i18n";
import { joinParts } from "../../utils/text";

const STEP_COUNT = 3;

export default function CentreImportScreen() {
  const [{ file, table, indexes, preview, result }, setState] = useState({});
  const stepNumber = [file, preview].filter(Boolean).length + 1;
  const stepText = t("imports.step", { number: stepNumber, total: STEP_COUNT });
  const resetState = () => setState({});
  // A response can arrive after the user has gone back and discarded its file.
  const updateFileState = (values) => setState((state) => (state.file === file ? { ...state, ...values } : state));

  useEffect(() => () => void file?.remove(), [file]);

  function renderStep() {
    if (result) return <ResultStep result={result} />;
    if (preview) {
      return (
        <PreviewStep
          preview={preview}
          onImported={(result) => setState({ result })}
          onChooseFile={resetState}
          onBack={() => updateFileState({ preview: null })}
        />
      );
    }
    if (file) {
      return (
        <ColumnStep
          file={file}
          table={table}
          indexes={indexes}
          onChangeIndexes={(indexes) => updateFileState({ indexes })}
          onPreview={(preview) => updateFileState({ preview })}
          onBack={resetState}
        />
      );
    }
    return <FileStep onRead={(upload) => setState({ ...upload, indexes: upload.table.suggestedIndexes })} />;
  }

  return (
    <PermissionGate action="importCentres" title={t("imports.title")}>
      <Screen
        title={t("imports.title")}
        subtitle={!result && joinParts(stepText, file?.name)}
        toolbar={!result && <ProgressBar label={stepText} value={stepNumber} total={STEP_COUNT} />}
      >
        {renderStep()}
      </Screen>
    </PermissionGate>
  );
}
