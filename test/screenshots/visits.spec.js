import { t } from "../../i18n";
import { defineScreenshots } from "./defineScreenshots";
import { createSectorWithHistory } from "./sectorWithHistory";

defineScreenshots("visits", "lists, form and detail", async ({ openPhone, server, capture }) => {
  const { accounts } = await createSectorWithHistory(server);
  const phone = await openPhone(accounts.worker);
  await phone.getText(t("beneficiaries.attention.title")).waitFor();
  await phone.getText(t("visits.home.title")).waitFor();
  await phone.getText(t("dailyWork.today.title")).and(phone.page.getByRole("heading")).waitFor();
  await capture(phone, "home", { height: 1200 });

  await phone.openTab("Visits");
  await phone.getText(t("visits.sections.overdue")).waitFor();
  await capture(phone, "due");
  await phone.getRow("Diya Verma").first().click();
  await phone.page.getByRole("checkbox").first().click();
  await capture(phone, "form", { height: 1650 });
  await phone.getButton(t("visits.form.save")).click();
  await phone.getRadio(t("visits.views.upcoming")).click();
  await phone.getText(t("visits.sections.week")).waitFor();
  await capture(phone, "upcoming");
  await phone.getRadio(t("visits.views.done")).click();
  await phone.getRow(t("enums.visitPurpose.growth")).waitFor();
  await capture(phone, "done");

  await phone.getRow(t("enums.visitPurpose.growth")).click();
  await phone.getRow(t("visits.correct")).waitFor();
  await capture(phone, "detail");
  await phone.getRow(t("entries.errorMark.action")).click();
  await capture(phone, "errorMark");
});
