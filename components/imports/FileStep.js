import { requestImportColumns } from "../../api/importApi";
import { exportImportTemplate } from "../../exports/importFiles";
import { useAction } from "../../hooks/useAction";
import { useServices } from "../../hooks/useServices";
import { useWorkspace } from "../../hooks/useWorkspace";
import { t } from "../../i18n";
import { formatImportError } from "../../utils/importText";
import NetworkNotice from "../admin/NetworkNotice";
import ShareButton from "../exports/ShareButton";
import Button from "../ui/Button";
import EmptyState from "../ui/EmptyState";
import Footer from "../ui/Footer";
import Notice from "../ui/Notice";
import PictureTile from "../ui/PictureTile";
import Row from "../ui/Row";
import RowGroup from "../ui/RowGroup";
import ScrollContent from "../ui/ScrollContent";

const HINTS = [
  { name: "needed", picture: "house", tint: "teal" },
  { name: "regions", picture: "map", tint: "blue" },
  { name: "workers", picture: "worker", tint: "yellow" },
];

/** `onRead` receives `{ file, table }` and from then on owns the file. */
export default function FileStep({ onRead }) {
  const { filePicker } = useServices();
  const { apiClient } = useWorkspace();

  async function readFile() {
    const file = await filePicker.pickFile();
    if (!file) return;
    try {
      onRead({ file, table: await requestImportColumns(apiClient, file) });
    } catch (error) {
      file.remove();
      throw error;
    }
  }
  const reading = useAction(readFile, { formatError: formatImportError });

  return (
    <>
      <ScrollContent>
        <NetworkNotice message={t("imports.offline")} />
        <EmptyState
          isCompact
          picture="document"
          title={t("imports.start.title")}
          message={t("imports.start.message")}
        />
        <RowGroup>
          {HINTS.map(({ name, ...tileProps }) => (
            <Row
              key={name}
              title={t(`imports.start.${name}Title`)}
              subtitle={t(`imports.start.${name}Message`)}
              leading={<PictureTile {...tileProps} />}
            />
          ))}
        </RowGroup>
        <ShareButton label={t("imports.shareTemplate")} exportFile={exportImportTemplate} />
      </ScrollContent>
      <Footer>
        {reading.errorMessage && <Notice tone="severe" message={reading.errorMessage} />}
        <Button
          icon="folder-open-outline"
          label={t("imports.chooseFile")}
          isLoading={reading.isRunning}
          onPress={() => reading.run()}
        />
      </Footer>
    </>
  );
}
