import times from "lodash/times";

import { addDays } from "../../domain/calendar";
import { listDueVaccines } from "../../domain/vaccineDoses";
import { listDueVisits } from "../../domain/visits";
import { buildChild, buildLactatingWoman, buildPregnantWoman, TODAY } from "../support/factories";

const registrationDate = TODAY;
const paperRegister = [
  ...times(10, (index) => buildChild({ registrationDate, dob: addDays(TODAY, -4 * index) })),
  ...times(44, (index) => buildChild({ registrationDate, dob: addDays(TODAY, -45 - 49 * index) })),
  ...times(8, (index) => buildPregnantWoman({ registrationDate, lmpDate: addDays(TODAY, -50 - 30 * index) })),
  ...times(8, (index) => buildLactatingWoman({ registrationDate, deliveryDate: addDays(TODAY, -5 - 20 * index) })),
];
const collectStates = (rows) => new Set(rows.map(({ state }) => state));

test("a paper register of 70 people raises no overdue visit on the day it is entered", () => {
  expect(collectStates(listDueVisits(paperRegister, [], TODAY))).toEqual(new Set(["today", "upcoming"]));
});

test("a paper register of 70 people raises no overdue vaccine on the day it is entered", () => {
  expect(collectStates(listDueVaccines(paperRegister, [], TODAY))).toEqual(new Set(["due"]));
});
