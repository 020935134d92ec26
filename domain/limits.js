// Inclusive ranges of record fields. A range of a text field counts characters, and one of a list counts members.
export const LIMITS = {
  name: { min: 2, max: 80 },
  centreCode: { min: 1, max: 20 },
  placeName: { max: 80 },
  rooms: { min: 0, max: 20 },
  latitude: { min: -90, max: 90 },
  longitude: { min: -180, max: 180 },
  idNumber: { max: 30 },
  childAgeYears: { min: 0, max: 5 },
  womanAgeYears: { min: 10, max: 60 },
  childWeightKg: { min: 0.5, max: 40 },
  adultWeightKg: { min: 30, max: 150 },
  heightCm: { min: 40, max: 130 },
  muacCm: { min: 6, max: 30 },
  haemoglobin: { min: 4, max: 18 },
  systolic: { min: 60, max: 260 },
  diastolic: { min: 30, max: 160 },
  rationQuantity: { min: 0.1, max: 50 },
  note: { max: 500 },
  findings: { max: 2000 },
  observations: { max: 2000 },
  photoKeys: { max: 6 },
  checklistItems: { min: 1, max: 60 },
  itemLabel: { min: 2, max: 200 },
  itemWeight: { min: 0.5, max: 10 },
  itemScore: { min: 0, max: 5 },
};

export const PHONE_DIGIT_COUNT = 10;
export const AADHAAR_DIGIT_COUNT = 4;
