import { useNavigation } from "@react-navigation/native";

import { useServices } from "../../hooks/useServices";
import { t } from "../../i18n";
import Row from "../ui/Row";
import RowGroup from "../ui/RowGroup";
import Section from "../ui/Section";

export default function AboutSection() {
  const navigation = useNavigation();
  const { config } = useServices();

  return (
    <Section title={t("settings.about")}>
      <RowGroup>
        <Row
          icon="shield-checkmark-outline"
          title={t("settings.privacy.title")}
          onPress={() => navigation.navigate("Privacy")}
        />
        <Row icon="heart-outline" title={t("settings.credits.title")} onPress={() => navigation.navigate("Credits")} />
        <Row icon="information-circle-outline" title={t("settings.version")} value={config.appVersion} />
      </RowGroup>
    </Section>
  );
}
