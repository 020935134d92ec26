import { randomUUID } from "node:crypto";

import { toNoonTimestamp } from "../../domain/calendar";
import { t } from "../../i18n";
import { formatEnum } from "../../utils/enumText";
import { buildCentreChild, buildPastEntry, openBeneficiary } from "../e2e/support/beneficiaryRecords";
import { getPastDate } from "../support/clock";
import { buildPregnantWoman, buildVisit } from "../support/factories";
import { createTestSector } from "../support/testSector";
import { defineScreenshots } from "./defineScreenshots";

// Days ago, weight, height and MUAC of a child whose growth falters.
const MEASUREMENTS = [
  [735, 3, 49],
  [640, 5.3, 58.5],
  [550, 6.5, 64, 13.4],
  [460, 7.2, 68, 13.2],
  [365, 7.7, 71.5, 13],
  [270, 8, 74, 12.8],
  [180, 8.2, 76, 12.4],
  [90, 8.3, 78, 12],
  [2, 8, 79, 11],
];

function buildRecords({ centres: [centre], accounts: { worker } }) {
  const anaya = buildCentreChild(centre, 735, { name: "Anaya Kumari", registrationDate: getPastDate(3) });
  const diya = buildCentreChild(centre, 1500, { name: "Diya Verma", registrationDate: getPastDate(0) });
  const aarav = buildCentreChild(centre, 105, { name: "Aarav Singh", sex: "male", phone: "9876543210" });
  const kavitaFields = { name: "Kavita Yadav", lmpDate: getPastDate(200), registrationDate: getPastDate(10) };
  const kavita = buildPregnantWoman({ id: randomUUID(), centreId: centre.id, ...kavitaFields });
  const entries = [
    ...MEASUREMENTS.map(([dayCount, weightKg, heightCm, muacCm]) =>
      buildPastEntry(anaya, dayCount, "growth", { weightKg, heightCm, muacCm }),
    ),
    buildPastEntry(anaya, 1, "health", { type: "referral", facility: "nrc", outcome: "pending" }),
    buildPastEntry(
      anaya,
      8,
      "nutrition",
      { type: "takeHomeRation", quantity: 45, unit: "kg" },
      { isEnteredInError: true },
    ),
    buildPastEntry(aarav, 105, "health", { type: "immunization", doses: ["hepB0", "bcg"] }),
    buildPastEntry(aarav, 35, "health", { type: "immunization", doses: ["opv1", "penta1", "rota1"] }),
    buildPastEntry(kavita, 9, "pregnancyCheck", { weightKg: 54, haemoglobin: 9.4, systolic: 118, diastolic: 76 }),
  ];
  const visitFields = { date: toNoonTimestamp(getPastDate(5)), purpose: "growth", counselling: ["handwashing"] };
  const visit = buildVisit({ id: randomUUID(), beneficiaryId: anaya.id, centreId: centre.id, ...visitFields });
  const addAuthor = (record) => ({ ...record, createdBy: worker.id });
  return {
    beneficiaries: [anaya, diya, aarav, kavita],
    entries: entries.map(addAuthor),
    homeVisits: [addAuthor(visit)],
  };
}

async function openSamplePhone({ server, openPhone }, accountKey = "worker") {
  const sector = await createTestSector(server);
  await server.loadRecords(buildRecords(sector));
  const phone = await openPhone(sector.accounts[accountKey]);
  await phone.setOnline(false);
  return phone;
}

const openTab = (phone, tab) => phone.getRadio(t(`beneficiaries.detail.tabs.${tab}`)).click();
const fillMeasurement = (phone, field, text) => phone.getField(t(`entries.fields.${field}`)).fill(text);

async function openEntrySheet(phone, kind) {
  await phone.getButton(t("beneficiaries.detail.addEntry")).click();
  await phone.getRow(new RegExp(`^${formatEnum("entryKind", kind)},`)).click();
}

async function discardSheet(phone) {
  await phone.closeSheet();
  await phone.getButton(t("common.discard.confirm")).click();
}

defineScreenshots("growth", "sheet, charts and timeline", async ({ capture, ...fixtures }) => {
  const phone = await openSamplePhone(fixtures, "supervisor");
  await openBeneficiary(phone, "Anaya Kumari");
  await openTab(phone, "growth");
  await capture(phone, "panel", { height: 1500 });
  for (const condition of ["stunting", "wasting", "muac"]) {
    await phone.getRow(new RegExp(`^${formatEnum("growthIndicator", condition)} `)).click();
    await capture(phone, `chart-${condition}`, { height: 1000 });
  }

  await openEntrySheet(phone, "growth");
  await capture(phone, "sheetEmpty");
  await fillMeasurement(phone, "weightKg", "80");
  await phone.getButton(t("common.save")).click();
  await capture(phone, "sheetError");
  await fillMeasurement(phone, "weightKg", "28");
  await phone.getButton(t("common.save")).click();
  await capture(phone, "implausible");
  await phone.getButton(t("growth.implausible.cancel")).click();
  await fillMeasurement(phone, "weightKg", "8.0");
  await fillMeasurement(phone, "heightCm", "79.0");
  await fillMeasurement(phone, "muacCm", "11.0");
  await phone.getText(t("growth.results.muac.severe.title")).waitFor();
  await capture(phone, "sheetSevere");
  await phone.getButton(t("common.save")).click();

  await openTab(phone, "timeline");
  await capture(phone, "timeline", { height: 1300 });
  await phone.getRow(t("entries.syncStatus.pending")).click();
  await phone.getButton(t("entries.correct")).waitFor();
  await capture(phone, "entry");
  await phone.getButton(t("entries.errorMark.action")).click();
  await capture(phone, "errorMark");
});

defineScreenshots("entries", "every kind", async ({ capture, ...fixtures }) => {
  const phone = await openSamplePhone(fixtures);
  await openBeneficiary(phone, "Diya Verma");
  await capture(phone, "timelineEmpty");
  await openTab(phone, "growth");
  await capture(phone, "growthEmpty");
  await phone.getButton(t("beneficiaries.detail.addEntry")).click();
  await capture(phone, "add");
  await phone.closeSheet();

  const typesByKind = {
    nutrition: ["takeHomeRation", "meal"],
    health: ["immunization", "illness", "referral", "checkUp"],
    education: ["assessment", "attendance"],
  };
  for (const [kind, types] of Object.entries(typesByKind)) {
    await openEntrySheet(phone, kind);
    for (const type of types) {
      await phone.getRadio(formatEnum(`${kind}Type`, type)).click();
      await capture(phone, type);
    }
    await discardSheet(phone);
  }

  await openBeneficiary(phone, "Kavita Yadav");
  await openEntrySheet(phone, "pregnancyCheck");
  await fillMeasurement(phone, "haemoglobin", "6.8");
  await capture(phone, "pregnancyCheck");
});

defineScreenshots("vaccines", "card, copying and due list", async ({ capture, ...fixtures }) => {
  const phone = await openSamplePhone(fixtures);
  await openBeneficiary(phone, "Aarav Singh");
  await openTab(phone, "vaccines");
  await capture(phone, "card", { height: 1500 });
  await phone.getButton(t("vaccines.record")).click();
  await phone.getButton(t("vaccines.tickAll")).click();
  await capture(phone, "record");
  await discardSheet(phone);

  await openBeneficiary(phone, "Kavita Yadav");
  await openTab(phone, "vaccines");
  await capture(phone, "pregnancyCard", { height: 1100 });

  await phone.returnToTabs();
  await phone.openTab("Centres");
  await phone.getRow("Rampur 1").click();
  await phone.getRow(t("vaccines.dueList.title")).click();
  await phone.getText(t("vaccines.dueList.dosesNeeded")).waitFor();
  await capture(phone, "dueList");
  await phone.getRadio(t("vaccines.dueList.uncopiedTab", { count: 2 })).click();
  await capture(phone, "cardsToCopy");
  await phone.getRow("Diya Verma").click();
  await phone.getButton(t("vaccines.tickAll")).first().click();
  await capture(phone, "copy");
});
