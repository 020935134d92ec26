import { countBeneficiaries, getMeasuringCoverage } from "../../domain/summary/rates";
import { t } from "../../i18n";
import { formatCentreCount, formatPercentage } from "../../utils/reportText";
import { formatCount, joinParts } from "../../utils/text";
import PictureTile from "../ui/PictureTile";
import Row from "../ui/Row";

function describeArea({ scope, centreIds, figures }) {
  const count = countBeneficiaries(figures);
  const percentage = formatPercentage(getMeasuringCoverage(figures));
  return joinParts(
    scope.regionId
      ? formatCentreCount(centreIds.length)
      : t("reports.areas.beneficiaries", { count, amount: formatCount(count) }),
    figures.growth.measured > 0 && t("reports.areas.measured", { percentage }),
  );
}

/** A sub-region or centre of `report.areas`. `rowProps` override the Row's. */
export default function AreaRow({ area, ...rowProps }) {
  const tile = area.scope.regionId ? { picture: "map", tint: "blue" } : { picture: "house" };
  return (
    <Row title={area.name} subtitle={describeArea(area)} leading={<PictureTile {...tile} size={44} />} {...rowProps} />
  );
}
