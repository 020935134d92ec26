import { getEnrolmentOptions } from "../../domain/enrolment";
import { getFamily, listPossibleMothers } from "../../domain/family";
import { buildChild, buildLactatingWoman, buildPregnantWoman, TODAY } from "../support/factories";

const EXIT = { status: "exited", exitReason: "movedAway", exitDate: "2026-06-10" };

const getWorkerOptions = (beneficiary, nextRecord = null) =>
  getEnrolmentOptions(beneficiary, { nextRecord, user: { role: "worker" }, today: TODAY });

describe("getEnrolmentOptions", () => {
  test("does not let a worker reverse a confirmed death", () => {
    expect(getWorkerOptions(buildChild({ ...EXIT, status: "deceased" })).canUndoExit).toBe(false);
  });

  test("does not reopen a record that has a newer one", () => {
    expect(getWorkerOptions(buildChild(EXIT), buildChild())).toMatchObject({
      canUndoExit: false,
      canEnrolAgain: false,
    });
  });

  test("does not enrol a child again after the sixth birthday", () => {
    expect(getWorkerOptions(buildChild({ ...EXIT, dob: "2020-06-15" })).canEnrolAgain).toBe(false);
  });

  test("offers no new pregnancy during a pregnancy", () => {
    expect(getWorkerOptions(buildPregnantWoman()).canStartPregnancy).toBe(false);
  });
});

describe("a woman with two records", () => {
  const firstRecord = buildLactatingWoman({ deliveryDate: "2024-06-15" });
  const secondRecord = buildPregnantWoman({ previousRecordId: firstRecord.id });
  const child = buildChild({ dob: "2024-06-15", motherId: firstRecord.id });
  const beneficiaries = [firstRecord, secondRecord, child];

  test("is linked from her child by the latest record", () => {
    expect(getFamily(child, beneficiaries).mother).toBe(secondRecord);
  });

  test("keeps the child of her earlier pregnancy, but not as a baby of the new one", () => {
    expect(getFamily(secondRecord, beneficiaries)).toMatchObject({ children: [child], babies: [] });
  });

  test("is offered once as a mother", () => {
    expect(listPossibleMothers(beneficiaries)).toEqual([secondRecord]);
  });
});
