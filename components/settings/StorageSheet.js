import { useCallback } from "react";
import { View } from "react-native";

import { getDatabaseByteCount } from "../../database/storageRepository";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useServices } from "../../hooks/useServices";
import { t } from "../../i18n";
import { getPhotoByteCount } from "../../sync/photoFiles";
import Button from "../ui/Button";
import Divider from "../ui/Divider";
import PictureTile from "../ui/PictureTile";
import QueryResult from "../ui/QueryResult";
import Row from "../ui/Row";
import Sheet from "../ui/Sheet";
import Text from "../ui/Text";

const formatSize = (byteCount) => t("settings.storage.megabytes", { size: (byteCount / 1_000_000).toFixed(1) });

export default function StorageSheet({ onClose }) {
  const { files } = useServices();
  const measureStorage = useCallback(
    async (database) => ({
      recordByteCount: await getDatabaseByteCount(database),
      photoByteCount: await getPhotoByteCount(files, database.userId),
    }),
    [files],
  );
  const query = useLiveQuery(measureStorage, null, ["media"]);

  return (
    <Sheet
      title={t("settings.storage.title")}
      footer={<Button label={t("common.done")} variant="secondary" onPress={onClose} />}
    >
      <QueryResult query={query} isInset>
        {({ recordByteCount, photoByteCount }) => (
          <View>
            <Row
              leading={<PictureTile picture="document" tint="blue" />}
              title={t("settings.storage.records")}
              value={formatSize(recordByteCount)}
            />
            <Divider />
            <Row
              leading={<PictureTile picture="camera" tint="yellow" />}
              title={t("settings.storage.photos")}
              value={formatSize(photoByteCount)}
            />
          </View>
        )}
      </QueryResult>
      <Text variant="caption" color="secondaryText">
        {t("settings.storage.hint")}
      </Text>
    </Sheet>
  );
}
