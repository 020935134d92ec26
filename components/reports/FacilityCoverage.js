import { countCentresByFacility } from "../../domain/summary/facilities";
import { getPercentage } from "../../domain/summary/rates";
import { t } from "../../i18n";
import { formatEnum } from "../../utils/enumText";
import { formatCount } from "../../utils/text";
import Badge from "../ui/Badge";
import Notice from "../ui/Notice";
import PictureTile from "../ui/PictureTile";
import ProgressRing from "../ui/ProgressRing";
import Row from "../ui/Row";
import RowGroup from "../ui/RowGroup";

/** The share of `centres` that have each facility; for one centre, yes or no. */
export default function FacilityCoverage({ centres }) {
  function getRowProps(centreCount) {
    if (centres.length === 1) {
      const badge = centreCount
        ? { label: t("common.yes"), tone: "normal" }
        : { label: t("common.no"), tone: "moderate" };
      return { trailing: <Badge {...badge} /> };
    }
    return {
      subtitle: t("reports.facilities.centres", { part: formatCount(centreCount), total: formatCount(centres.length) }),
      trailing: <ProgressRing percentage={getPercentage(centreCount, centres.length)} />,
    };
  }

  return (
    <>
      <RowGroup>
        {countCentresByFacility(centres).map(({ facility, centreCount }) => (
          <Row
            key={facility}
            title={formatEnum("facility", facility)}
            leading={<PictureTile picture={facility} tint="grey" size={44} />}
            {...getRowProps(centreCount)}
          />
        ))}
      </RowGroup>
      <Notice message={t("reports.facilities.note")} />
    </>
  );
}
