import { useToday } from "../../hooks/useToday";
import { t } from "../../i18n";
import { formatTimestamp } from "../../utils/dateText";
import { formatEnum } from "../../utils/enumText";
import PictureTile from "../ui/PictureTile";
import Row from "../ui/Row";
import RowGroup from "../ui/RowGroup";
import Section from "../ui/Section";
import Text from "../ui/Text";

/** The assigned staff, and who last edited the profile. */
export default function CentreStaffSection({ centre, staff, editorName }) {
  const time = formatTimestamp(centre.updatedAt, useToday());

  return (
    <Section title={t("centres.detail.staff")}>
      <RowGroup>
        {staff.map(({ id, name, role }) => (
          <Row
            key={id}
            title={name}
            subtitle={formatEnum("role", role)}
            leading={<PictureTile picture={role} size={40} />}
          />
        ))}
        {staff.length === 0 && <Row icon="people-outline" title={t("centres.detail.noStaff")} color="secondaryText" />}
      </RowGroup>
      <Text variant="caption" color="secondaryText" align="center">
        {t(editorName ? "centres.detail.updatedBy" : "centres.detail.updated", { name: editorName, time })}
      </Text>
    </Section>
  );
}
