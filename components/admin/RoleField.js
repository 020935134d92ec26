import { View } from "react-native";

import { ROLES } from "../../domain/enums";
import { t } from "../../i18n";
import { formatEnum } from "../../utils/enumText";
import Field from "../ui/Field";
import Icon from "../ui/Icon";
import Row from "../ui/Row";
import RowGroup from "../ui/RowGroup";
import RoleTile from "./RoleTile";

export default function RoleField({ value, onChange, error }) {
  const label = t("admin.form.role");

  function renderRole(role) {
    const isSelected = role === value;
    return (
      <Row
        key={role}
        role="radio"
        aria-checked={isSelected}
        leading={<RoleTile role={role} />}
        title={formatEnum("role", role)}
        subtitle={t(`admin.form.roleHints.${role}`)}
        trailing={
          <Icon
            name={isSelected ? "checkmark-circle" : "ellipse-outline"}
            color={isSelected ? "primary" : "inputBorder"}
          />
        }
        onPress={() => onChange(role)}
      />
    );
  }

  return (
    <Field label={label} error={error}>
      <View role="radiogroup" aria-label={label}>
        <RowGroup>{ROLES.map(renderRole)}</RowGroup>
      </View>
    </Field>
  );
}
