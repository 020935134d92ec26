import { ActivityIndicator } from "react-native";

import { useShareExport } from "../../hooks/useShareExport";
import { t } from "../../i18n";
import { colors } from "../../theme";
import Icon from "../ui/Icon";
import PictureTile from "../ui/PictureTile";
import Row from "../ui/Row";

export default function ShareRow({ title, subtitle, picture, tint, exportFile, subject }) {
  const share = useShareExport(exportFile, subject);

  return (
    <Row
      title={title}
      subtitle={share.isRunning ? t("exports.preparing") : subtitle}
      leading={<PictureTile picture={picture} tint={tint} />}
      trailing={
        share.isRunning ? <ActivityIndicator color={colors.primary} /> : <Icon name="share-outline" color="primary" />
      }
      onPress={() => share.run()}
    />
  );
}
