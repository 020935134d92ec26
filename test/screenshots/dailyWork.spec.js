import filter from "lodash/filter";
import maxBy from "lodash/maxBy";

import accounts from "../../dev/accounts.json";
import { t } from "../../i18n";
import { getTodayTile } from "../e2e/support/dailyWork";
import { signInToApi } from "../support/apiSession";
import { defineScreenshots } from "./defineScreenshots";

const pressButton = (phone, key) => phone.getButton(t(key)).click();

defineScreenshots("dailyWork", "a worker's day", async ({ openPhone, capture }) => {
  const phone = await openPhone(accounts.worker);
  // Offline, the saved records leave the seed unchanged for the other language.
  await getTodayTile(phone, "register").waitFor();
  await phone.setOnline(false);
  await capture(phone, "home", { height: 1300 });

  await getTodayTile(phone, "register").click();
  await pressButton(phone, "dailyWork.register.allPresent");
  await capture(phone, "register");
  await pressButton(phone, "dailyWork.changeDate");
  await capture(phone, "calendar");
  await phone.closeSheet();
  await phone.getRadio(t("dailyWork.register.closed")).click();
  await pressButton(phone, "common.save");
  await capture(phone, "registerClosed");
  await phone.getRadio(t("dailyWork.register.open")).click();
  await pressButton(phone, "common.save");

  await getTodayTile(phone, "ration").click();
  await pressButton(phone, "dailyWork.ration.selectAll");
  await capture(phone, "ration");
  await phone
    .getRow(t("dailyWork.ration.each", { quantity: "" }).trim())
    .first()
    .click();
  await capture(phone, "rationQuantity");
  await pressButton(phone, "common.done");
  await pressButton(phone, "common.save");
  await getTodayTile(phone, "ration").click();
  await phone.getText(t("dailyWork.ration.allReceived")).waitFor();
  await capture(phone, "rationReceived");
  await phone.returnToTabs();

  await getTodayTile(phone, "weighing").click();
  await phone.getField(t("entries.fields.muacCm")).fill("11.0");
  await phone.page.getByRole("switch").first().click();
  await capture(phone, "weighing");
  await pressButton(phone, "dailyWork.weighing.saveAndNext");
  await phone.getField(t("entries.fields.muacCm")).and(phone.page.locator('[value=""]')).waitFor();
  await pressButton(phone, "dailyWork.weighing.finish");
  await capture(phone, "weighingSummary");
});

defineScreenshots("dailyWork", "a child's attendance", async ({ openPhone, server, capture }) => {
  const session = await signInToApi(server, accounts.worker);
  const { beneficiaries, dailyRegisters } = (await session.pullAll()).changes;
  const [childId] = maxBy(filter(dailyRegisters, "isOpen"), "date").presentChildIds;
  const { name } = beneficiaries.find(({ id }) => id === childId);
  const phone = await openPhone(accounts.worker);

  await phone.getButton(t("beneficiaries.search.title")).click();
  await phone.page.getByRole("searchbox").fill(name);
  await phone.getRow(name).first().click();
  await phone.getRadio(t("entries.timeline.filters.attendance")).click();
  await capture(phone, "timeline");
  await phone
    .getRow(t("dailyWork.attendance.title", { month: "" }).trim())
    .nth(1)
    .click();
  await capture(phone, "attendanceMonth");
});

defineScreenshots("dailyWork", "an empty centre", async ({ openPhone, capture }) => {
  const phone = await openPhone(accounts.newWorker);
  await phone.getRow(t("centres.beneficiaryCount", { count: 0 })).click();
  for (const job of ["register", "weighing", "ration"]) {
    await pressButton(phone, `centres.detail.${job}`);
    await phone.getText(t(`dailyWork.${job}.emptyTitle`)).waitFor();
    await capture(phone, `${job}Empty`);
    await pressButton(phone, "common.back");
  }
});
