import { useNavigation } from "@react-navigation/native";

import { t } from "../../i18n";
import FlaggedRow from "../beneficiaries/FlaggedRow";
import RowGroup from "../ui/RowGroup";
import Section from "../ui/Section";

const MAX_ROW_COUNT = 3;

/** The first of the `rows` of listFlaggedPeople. */
export default function NeedsAttentionSection({ rows, hasCentreName }) {
  const navigation = useNavigation();

  return (
    <Section
      title={t("beneficiaries.attention.title")}
      actionLabel={rows.length > MAX_ROW_COUNT && t("common.seeAll", { count: rows.length })}
      onAction={() => navigation.navigate("NeedsAttention")}
    >
      <RowGroup>
        {rows.slice(0, MAX_ROW_COUNT).map(({ beneficiary, centre, flags }) => (
          <FlaggedRow
            key={beneficiary.id}
            beneficiary={beneficiary}
            flags={flags.slice(0, 1)}
            centreName={hasCentreName && centre?.name}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
