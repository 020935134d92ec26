import { useNavigation } from "@react-navigation/native";

import { hasPermission } from "../../domain/permissions";
import { useProfile } from "../../hooks/useSession";
import { t } from "../../i18n";
import Row from "../ui/Row";
import RowGroup from "../ui/RowGroup";
import Section from "../ui/Section";

const LINKS = [
  { route: "UserList", titleKey: "admin.users.title", icon: "people-outline", action: "manageUsers" },
  { route: "RegionTree", titleKey: "admin.regions.title", icon: "map-outline", action: "manageRegions" },
  {
    route: "TemplateList",
    titleKey: "monitoring.templates.title",
    icon: "clipboard-outline",
    action: "manageTemplates",
  },
  { route: "CentreImport", titleKey: "imports.title", icon: "document-attach-outline", action: "importCentres" },
];

export default function AdministrationLinks() {
  const navigation = useNavigation();
  const profile = useProfile();
  const links = LINKS.filter(({ action }) => hasPermission(profile, action));

  if (links.length === 0) {
    return null;
  }
  return (
    <Section title={t("settings.administration.title")}>
      <RowGroup>
        {links.map(({ route, titleKey, icon }) => (
          <Row key={route} icon={icon} title={t(titleKey)} onPress={() => navigation.navigate(route)} />
        ))}
      </RowGroup>
    </Section>
  );
}
