import { t } from "../../i18n";
import builtInTemplate from "../../server/monitoring/builtin_template.json";
import { formatTemplateName } from "../../utils/monitoringText";
import { createTestSector } from "../support/testSector";
import { defineScreenshots } from "./defineScreenshots";
import { createSectorWithHistory } from "./sectorWithHistory";

/** Every fourth item gets its second answer, which is "no" or a failing score. */
async function answerItems({ page }, firstIndex, endIndex) {
  for (let index = firstIndex; index < endIndex; index += 1) {
    const passingIndex = builtInTemplate.items[index].answerType === "score" ? 4 : 0;
    const answers = page.getByRole("radiogroup").nth(index).getByRole("radio");
    await answers.nth(index % 4 === 1 ? 1 : passingIndex).click();
  }
}

defineScreenshots("monitoring", "a supervisor's visits and inspection", async ({ openPhone, server, capture }) => {
  const { accounts } = await createSectorWithHistory(server);
  const phone = await openPhone(accounts.supervisor);
  await phone.getText(t("monitoring.due.title")).waitFor();
  await phone.getText(t("visits.home.title")).waitFor();
  await capture(phone, "home", { height: 1600 });
  await phone.openTab("Visits");
  await phone.getText(t("visits.sections.overdue")).waitFor();
  await capture(phone, "sectorVisits");

  await phone.openTab("Home");
  await phone
    .getRow(t("common.seeAll", { count: 4 }))
    .first()
    .click();
  await phone.getRow("Rampur 1").waitFor();
  await capture(phone, "due");
  await phone.getRow("Rampur 1").click();
  await answerItems(phone, 0, 3);
  await phone.getButton(t("monitoring.form.submit")).click();
  await capture(phone, "unanswered");
  await answerItems(phone, 3, builtInTemplate.items.length);
  await capture(phone, "form", { height: 1400 });
  await phone.getButton(t("monitoring.form.submit")).click();
  await phone.getText(t("monitoring.result.failed")).waitFor();
  await capture(phone, "result", { height: 1400 });

  await phone.returnToTabs();
  await phone.openTab("Centres");
  await phone.getRow("Rampur 1").click();
  await phone.getButton(t("centres.detail.monitoring")).click();
  await phone.getText(t("monitoring.indicators.coverage")).waitFor();
  await capture(phone, "history", { height: 1000 });
});

defineScreenshots("monitoring", "an administrator's visits and templates", async ({ openPhone, server, capture }) => {
  const { accounts } = await createTestSector(server);
  const phone = await openPhone(accounts.admin);
  await phone.openTab("Visits");
  await phone.getText(t("visits.noCentres.title")).waitFor();
  await capture(phone, "noCentres");

  await phone.openTab("Home");
  await phone.getRow(t("monitoring.templates.summary")).click();
  await phone.getButton(t("monitoring.templates.new")).waitFor();
  await capture(phone, "templates");
  await phone.getRow(formatTemplateName(builtInTemplate)).click();
  await phone.getRow(t("monitoring.templates.duplicate")).waitFor();
  await capture(phone, "template");
  await phone.getRow(t("monitoring.templates.duplicate")).click();
  await phone.getField(t("monitoring.templates.name")).waitFor();
  await capture(phone, "templateForm");
  await phone.getButton(t("monitoring.templates.itemActions.edit", { number: 1 })).click();
  await capture(phone, "item");
});
