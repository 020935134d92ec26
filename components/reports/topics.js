import { FIGURE_NAMES_BY_GROUP } from "../../domain/summary/figures";

function defineSection(group, metricNames = [], names = FIGURE_NAMES_BY_GROUP[group]) {
  return { group, metricNames, paths: names.map((name) => `${group}.${name}`) };
}

/** A section whose figures divide the same people by result. Its group and its metric have the same name. */
function defineDistribution(group) {
  return { ...defineSection(group, [group]), isDistribution: true };
}

/** The pages of a report. A section lists the figures of one group, followed by the trends of `metricNames`. */
export const TOPICS = {
  nutrition: { sections: [defineDistribution("muac"), defineSection("growth", ["coverage", "severeChildren"])] },
  visits: { sections: [defineSection("visits", ["visits"])] },
  monitoring: { sections: [defineSection("monitoring", ["score"], ["inspections", "scored"])] },
  beneficiaries: {
    tile: { picture: "girl", tint: "pink" },
    sections: [defineSection("beneficiaries", ["beneficiaries"]), defineSection("girls"), defineSection("boys")],
  },
  growth: {
    tile: { picture: "scale", tint: "blue" },
    sections: [
      defineSection("growth", ["coverage"]),
      ...["underweight", "stunting", "wasting"].map(defineDistribution),
    ],
  },
  changes: {
    tile: { picture: "baby", tint: "yellow" },
    sections: [defineSection("changes", ["births", "registrations", "exits"])],
  },
  anaemia: { tile: { picture: "blood", tint: "red" }, sections: [defineDistribution("anaemia")] },
  vaccines: {
    tile: { picture: "syringe", tint: "violet" },
    sections: [defineSection("vaccines", ["doses"]), { ...defineSection("doses"), shouldHideZeros: true }],
  },
  food: {
    tile: { picture: "meal", tint: "yellow" },
    sections: [defineSection("ration", ["ration"]), defineSection("meals", ["hotMeals"])],
  },
  attendance: {
    tile: { picture: "calendar", tint: "green" },
    sections: [defineSection("days", ["daysOpen"]), defineSection("attendance", ["attendance"])],
  },
  facilities: { tile: { picture: "water", tint: "blue" }, sections: [] },
};
