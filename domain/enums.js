// The values of every enumerated record field, in display order.

export const ROLES = ["worker", "supervisor", "admin"];

export const FACILITIES = ["water", "toilet", "electricity", "kitchen", "playArea", "solar", "smartTv"];
export const BUILDING_CONDITIONS = ["good", "fair", "poor"];

export const BENEFICIARY_TYPES = ["child", "pregnant", "lactating"];
export const BENEFICIARY_STATUSES = ["active", "transferred", "exited", "deceased"];
export const SEXES = ["female", "male"];
export const ID_TYPES = ["aadhaar", "rch", "other"];
export const SOCIAL_CATEGORIES = ["sc", "st", "obc", "general"];
export const PREGNANCY_OUTCOMES = ["liveBirth", "stillbirth", "pregnancyLoss"];
export const MANUAL_EXIT_REASONS = ["movedAway", "otherCentre", "joinedSchool", "declined", "death", "other"];
export const AUTOMATIC_EXIT_REASONS = ["turnedSix", "lactationEnded", "pregnancyLoss"];

export const ENTRY_KINDS = ["growth", "nutrition", "health", "education", "pregnancyCheck"];
export const NUTRITION_STATUSES = ["normal", "moderate", "severe"];
export const MEASUREMENT_POSITIONS = ["lying", "standing"];
export const NUTRITION_TYPES = ["meal", "takeHomeRation"];
export const MEALS = ["snack", "hotMeal"];
export const RATION_UNITS = ["kg", "packet"];
export const HEALTH_TYPES = ["immunization", "illness", "referral", "checkUp"];
export const SYMPTOMS = ["fever", "diarrhoea", "cough", "breathingDifficulty", "vomiting", "rash", "other"];
export const REFERRAL_FACILITIES = ["subCentre", "phc", "chc", "districtHospital", "nrc", "other"];
export const REFERRAL_OUTCOMES = ["pending", "treated", "admitted", "didNotGo"];
export const EDUCATION_TYPES = ["attendance", "assessment"];
export const DEVELOPMENTAL_AREAS = ["physical", "language", "cognitive", "social", "creative"];
export const DEVELOPMENT_LEVELS = ["needsSupport", "developing", "achieved"];

export const DOSES = [
  ...["hepB0", "opv0", "bcg"],
  ...["opv1", "penta1", "rota1", "fipv1", "pcv1"],
  ...["opv2", "penta2", "rota2"],
  ...["opv3", "penta3", "rota3", "fipv2", "pcv2"],
  ...["mr1", "fipv3", "pcvBooster", "je1", "vitaminA1"],
  ...["mr2", "dptBooster1", "opvBooster", "je2", "vitaminA2"],
  ...["vitaminA3", "vitaminA4", "vitaminA5", "vitaminA6", "vitaminA7", "vitaminA8", "vitaminA9"],
  ...["dptBooster2", "td1", "td2", "tdBooster"],
];

export const COUNSELLING_TOPICS_BY_STAGE = {
  pregnancy: [
    "ironTablets",
    "extraFood",
    "rest",
    "antenatalChecks",
    "birthPreparation",
    "earlyBreastfeeding",
    "dangerSigns",
  ],
  underSixMonths: ["exclusiveBreastfeeding", "skinToSkinCare", "mothersDiet", "immunization", "familyPlanning"],
  fromSixMonths: ["complementaryFeeding", "varietyAndQuantity", "handwashing", "ironSyrup", "ors", "deworming"],
};

export const ANSWER_TYPES = ["yesNo", "score"];
export const CLOSURE_REASONS = ["holiday", "workerAbsent", "training", "weather", "other"];
