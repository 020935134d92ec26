import countBy from "lodash/countBy";

import { t } from "../../i18n";
import { formatCount } from "../../utils/text";
import Row from "../ui/Row";
import RowGroup from "../ui/RowGroup";
import SwitchRow from "../ui/SwitchRow";
import Text from "../ui/Text";

const MAX_NAMED_REGION_COUNT = 12;

/** What the import will do. Without `onChangeReissue` the choice to issue new codes is not offered. */
export default function PreviewCounts({ preview, shouldReissueCodes, onChangeReissue }) {
  const centreCounts = countBy(preview.centres, "outcome");
  const workerCounts = countBy(preview.workers, "outcome");
  const regionNames = preview.regions.slice(0, MAX_NAMED_REGION_COUNT).map(({ name }) => name);
  const rows = [
    { name: "new", icon: "add-circle-outline", count: centreCounts.new },
    { name: "updated", icon: "create-outline", count: centreCounts.updated },
    { name: "unchanged", icon: "checkmark-circle-outline", count: centreCounts.unchanged },
    { name: "regions", icon: "map-outline", count: preview.regions.length, subtitle: regionNames.join(", ") },
    { name: "invitations", icon: "person-add-outline", count: workerCounts.new },
    { name: "assignments", icon: "people-outline", count: workerCounts.assigned },
  ].filter(({ count }) => count > 0);

  if (rows.length === 0) return null;

  return (
    <RowGroup>
      {rows.map(({ name, count, ...rowProps }) => (
        <Row
          key={name}
          title={t(`imports.preview.${name}`)}
          trailing={<Text variant="heading">{formatCount(count)}</Text>}
          {...rowProps}
        />
      ))}
      {workerCounts.invited > 0 && onChangeReissue && (
        <SwitchRow
          label={t("imports.preview.reissue")}
          hint={t("imports.preview.reissueHint", { number: formatCount(workerCounts.invited) })}
          value={shouldReissueCodes}
          onChange={onChangeReissue}
        />
      )}
    </RowGroup>
  );
}
