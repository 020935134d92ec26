// India's national immunization schedule. docs/rules.md lists the values that a clinician has yet to confirm.
//
// dueAge        The age at which the dose is due.
// previousDose  The dose that comes first, at least `gap` earlier. It precedes this one in the list.
// overdueAge    The dose is not overdue up to this age.
// lastAge       The last age for the dose. Without one, it stays possible once its series has begun.
// isOptional    The dose can be recorded but is never due.

const days = (count) => ({ days: count });
const weeks = (count) => days(count * 7);
const months = (count) => ({ months: count });
const years = (count) => months(count * 12);

export const CHILD_SCHEDULE = [
  { dose: "hepB0", dueAge: days(0), lastAge: days(1) },
  { dose: "opv0", dueAge: days(0), lastAge: days(15) },
  { dose: "bcg", dueAge: days(0), lastAge: years(1) },
  { dose: "opv1", dueAge: weeks(6), lastAge: years(5) },
  { dose: "penta1", dueAge: weeks(6), lastAge: years(1) },
  { dose: "rota1", dueAge: weeks(6), lastAge: years(1) },
  { dose: "fipv1", dueAge: weeks(6), lastAge: years(1) },
  { dose: "pcv1", dueAge: weeks(6), lastAge: years(1) },
  { dose: "opv2", dueAge: weeks(10), previousDose: "opv1", gap: weeks(4), lastAge: years(5) },
  { dose: "penta2", dueAge: weeks(10), previousDose: "penta1", gap: weeks(4) },
  { dose: "rota2", dueAge: weeks(10), previousDose: "rota1", gap: weeks(4) },
  { dose: "opv3", dueAge: weeks(14), previousDose: "opv2", gap: weeks(4), lastAge: years(5) },
  { dose: "penta3", dueAge: weeks(14), previousDose: "penta2", gap: weeks(4) },
  { dose: "rota3", dueAge: weeks(14), previousDose: "rota2", gap: weeks(4) },
  { dose: "fipv2", dueAge: weeks(14), previousDose: "fipv1", gap: weeks(8) },
  { dose: "pcv2", dueAge: weeks(14), previousDose: "pcv1", gap: weeks(8) },
  { dose: "mr1", dueAge: months(9), overdueAge: months(12), lastAge: years(5) },
  { dose: "fipv3", dueAge: months(9), previousDose: "fipv2", gap: weeks(8) },
  { dose: "pcvBooster", dueAge: months(9), previousDose: "pcv2", gap: weeks(8) },
  { dose: "je1", dueAge: months(9), lastAge: years(15), isOptional: true },
  { dose: "vitaminA1", dueAge: months(9), lastAge: years(5) },
  { dose: "mr2", dueAge: months(16), previousDose: "mr1", gap: weeks(4), overdueAge: months(24), lastAge: years(5) },
  {
    dose: "dptBooster1",
    dueAge: months(16),
    previousDose: "penta3",
    gap: months(6),
    overdueAge: months(24),
    lastAge: years(7),
  },
  {
    dose: "opvBooster",
    dueAge: months(16),
    previousDose: "opv3",
    gap: months(6),
    overdueAge: months(24),
    lastAge: years(5),
  },
  { dose: "je2", dueAge: months(16), previousDose: "je1", gap: months(3), lastAge: years(15), isOptional: true },
  {
    dose: "vitaminA2",
    dueAge: months(16),
    previousDose: "vitaminA1",
    gap: months(6),
    overdueAge: months(24),
    lastAge: years(5),
  },
  { dose: "vitaminA3", dueAge: months(22), previousDose: "vitaminA2", gap: months(6), lastAge: years(5) },
  { dose: "vitaminA4", dueAge: months(28), previousDose: "vitaminA3", gap: months(6), lastAge: years(5) },
  { dose: "vitaminA5", dueAge: months(34), previousDose: "vitaminA4", gap: months(6), lastAge: years(5) },
  { dose: "vitaminA6", dueAge: months(40), previousDose: "vitaminA5", gap: months(6), lastAge: years(5) },
  { dose: "vitaminA7", dueAge: months(46), previousDose: "vitaminA6", gap: months(6), lastAge: years(5) },
  { dose: "vitaminA8", dueAge: months(52), previousDose: "vitaminA7", gap: months(6), lastAge: years(5) },
  { dose: "vitaminA9", dueAge: months(58), previousDose: "vitaminA8", gap: months(6), lastAge: years(5) },
  { dose: "dptBooster2", dueAge: years(5), previousDose: "dptBooster1", gap: days(0), lastAge: years(7) },
];

// These ages count from registration, and delivery ends every dose. The booster replaces the other two doses for a
// woman who had them within the last three years.
export const PREGNANCY_SCHEDULE = [
  { dose: "td1", dueAge: days(0) },
  { dose: "td2", dueAge: weeks(4), previousDose: "td1", gap: weeks(4) },
  { dose: "tdBooster", dueAge: days(0), isOptional: true },
];
