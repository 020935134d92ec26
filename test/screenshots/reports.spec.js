import accounts from "../../dev/accounts.json";
import { getMonth, getToday, shiftMonth } from "../../domain/calendar";
import { t } from "../../i18n";
import { formatMonth } from "../../utils/dateText";
import { defineScreenshots } from "./defineScreenshots";

const TALL_VIEWPORT = { height: 1500 };
const LISTED_TOPICS = ["beneficiaries", "growth", "changes", "anaemia", "vaccines", "food", "attendance", "facilities"];

const getMonthLabel = (offset) => formatMonth(shiftMonth(getMonth(getToday()), offset));
const goBack = (phone) => phone.getButton(t("common.back")).click();

defineScreenshots("reports", "a worker's centre", async ({ openPhone, capture }) => {
  const phone = await openPhone(accounts.worker);
  await phone.openTab("Reports");
  await phone.getButton(getMonthLabel(0)).click();
  await capture(phone, "months");
  await phone.getRadio(getMonthLabel(-1)).click();
  await capture(phone, "centre", TALL_VIEWPORT);

  const labelsByTopic = {
    nutrition: t("reports.overview.nutrition"),
    visits: t("reports.overview.visits"),
    monitoring: t("reports.overview.monitoring"),
    ...Object.fromEntries(LISTED_TOPICS.map((topic) => [topic, t(`reports.topics.${topic}`)])),
  };
  for (const [topic, label] of Object.entries(labelsByTopic)) {
    await phone.getRow(label).first().click();
    await capture(phone, `topic-${topic}`, TALL_VIEWPORT);
    await goBack(phone);
  }

  await phone.getRow(labelsByTopic.attendance).click();
  await phone.getRow(t("reports.figures.attendance.childDays")).click();
  await capture(phone, "people");
});

defineScreenshots("reports", "an empty month", async ({ openPhone, capture }) => {
  const phone = await openPhone(accounts.newWorker);
  await phone.openTab("Reports");
  await phone.getButton(t("reports.empty.action")).waitFor();
  await capture(phone, "empty");
});

defineScreenshots("reports", "an administrator's district", async ({ openPhone, capture }) => {
  const phone = await openPhone(accounts.admin);
  await capture(phone, "home", TALL_VIEWPORT);
  await phone.openTab("Reports");
  await capture(phone, "region", { height: 2100 });
  await phone.getButton(t("reports.allCentres")).click();
  await phone.getRadio(t("reports.allCentres")).waitFor();
  await capture(phone, "scopes");
  await phone.getRadio(t("reports.allCentres")).click();

  await phone.getRow(t("reports.topics.facilities")).click();
  await capture(phone, "facilities");
  await goBack(phone);

  await phone.getRow(t("enums.beneficiaryGroup.child") + ":").click();
  await capture(phone, "figureByRegion");
  await goBack(phone);

  await phone.getRow(t("reports.ranking.open")).click();
  await capture(phone, "ranking");
  await phone.getRadio(t("reports.ranking.criteria.score")).click();
  await capture(phone, "rankingByScore");

  await phone.setOnline(false);
  await phone.getRow("Devipur").click();
  await phone.getText(t("reports.download.offline")).waitFor();
  await capture(phone, "centreOffline");
});
