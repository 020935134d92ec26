import sum from "lodash/sum";
import sumBy from "lodash/sumBy";

import { FACILITIES } from "../domain/enums";
import { countCentresByFacility } from "../domain/summary/facilities";
import { countAnaemic, getAverageAttendance, getMeasuringCoverage, getPercentage } from "../domain/summary/rates";
import { t } from "../i18n";
import { formatPercentage, formatStatistic } from "./reportText";

function formatHeadline(key, values) {
  const entries = Object.entries(values).map(([name, value]) => [
    name,
    typeof value === "number" ? formatStatistic(value) : value,
  ]);
  return t(`reports.headlines.${key}`, Object.fromEntries(entries));
}

const FORMATTERS_BY_TOPIC = {
  beneficiaries: ({ girls, boys }) =>
    formatHeadline("beneficiaries", { girls: sum(Object.values(girls)), boys: sum(Object.values(boys)) }),
  growth: (figures) =>
    figures.growth.measured > 0
      ? formatHeadline("growth", {
          coverage: formatPercentage(getMeasuringCoverage(figures)),
          severe: figures.growth.severe,
        })
      : t("reports.headlines.notMeasured"),
  changes: ({ changes }) => formatHeadline("changes", changes),
  anaemia: (figures) => {
    const anaemic = countAnaemic(figures);
    const tested = anaemic + figures.anaemia.normal;
    return tested > 0 ? formatHeadline("anaemia", { anaemic, tested }) : t("reports.headlines.notTested");
  },
  vaccines: ({ vaccines }) => formatHeadline("vaccines", vaccines),
  food: ({ ration, meals }) => formatHeadline("food", { people: ration.people, meals: meals.hotMeal }),
  attendance: (figures) =>
    figures.days.open > 0
      ? formatHeadline("attendance", { days: figures.days.open, average: getAverageAttendance(figures) })
      : t("reports.headlines.noRegister"),
  facilities: (_, centres) => {
    const facilityCount = sumBy(countCentresByFacility(centres), "centreCount");
    const percentage = getPercentage(facilityCount, centres.length * FACILITIES.length);
    return formatHeadline("facilities", { percentage: formatPercentage(percentage) });
  },
};

/** Summarizes one topic of a Report in a line: "Girls 31 · Boys 33". */
export function formatTopicHeadline(topic, { figures, centres }) {
  return FORMATTERS_BY_TOPIC[topic](figures, centres);
}
