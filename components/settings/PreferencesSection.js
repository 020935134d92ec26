import { useNavigation } from "@react-navigation/native";

import { useLanguage } from "../../hooks/useLanguage";
import { useProfile } from "../../hooks/useSession";
import { useSheets } from "../../hooks/useSheets";
import { LANGUAGE_OPTIONS, t } from "../../i18n";
import { formatEnum } from "../../utils/enumText";
import RoleTile from "../admin/RoleTile";
import OptionSheet from "../ui/OptionSheet";
import Row from "../ui/Row";
import RowGroup from "../ui/RowGroup";
import Section from "../ui/Section";
import SignOutRow from "./SignOutRow";
import StorageSheet from "./StorageSheet";

export default function PreferencesSection() {
  const navigation = useNavigation();
  const { name, role } = useProfile();
  const { language, changeLanguage } = useLanguage();
  const { openSheet } = useSheets();

  function chooseLanguage() {
    openSheet(OptionSheet, {
      title: t("settings.language"),
      options: LANGUAGE_OPTIONS,
      value: language,
      onSelect: changeLanguage,
    });
  }

  return (
    <Section title={t("settings.title")}>
      <RowGroup>
        <Row
          leading={<RoleTile role={role} />}
          title={name}
          subtitle={formatEnum("role", role)}
          onPress={() => navigation.navigate("Profile")}
        />
        <Row
          icon="language-outline"
          title={t("settings.language")}
          value={LANGUAGE_OPTIONS.find(({ value }) => value === language).label}
          onPress={chooseLanguage}
        />
        <Row
          icon="key-outline"
          title={t("admin.password.title")}
          onPress={() => navigation.navigate("ChangePassword")}
        />
        <Row
          icon="phone-portrait-outline"
          title={t("settings.storage.title")}
          onPress={() => openSheet(StorageSheet)}
        />
        <SignOutRow />
      </RowGroup>
    </Section>
  );
}
