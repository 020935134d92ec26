import { useNavigation } from "@react-navigation/native";

import { t } from "../../i18n";
import PictureTile from "../ui/PictureTile";
import Row from "../ui/Row";
import RowGroup from "../ui/RowGroup";
import Section from "../ui/Section";

export default function AdministrationSection() {
  const navigation = useNavigation();

  return (
    <Section title={t("admin.home.title")}>
      <RowGroup>
        <Row
          leading={<PictureTile picture="map" tint="blue" />}
          title={t("admin.regions.title")}
          subtitle={t("admin.home.regions")}
          onPress={() => navigation.navigate("RegionTree")}
        />
        <Row
          leading={<PictureTile picture="worker" tint="yellow" />}
          title={t("admin.users.title")}
          subtitle={t("admin.home.users")}
          onPress={() => navigation.navigate("UserList")}
        />
        <Row
          leading={<PictureTile picture="clipboard" tint="violet" />}
          title={t("monitoring.templates.title")}
          subtitle={t("monitoring.templates.summary")}
          onPress={() => navigation.navigate("TemplateList")}
        />
      </RowGroup>
    </Section>
  );
}
