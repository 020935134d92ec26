import admin from "./admin.json";
import auth from "./auth.json";
import beneficiaries from "./beneficiaries.json";
import centres from "./centres.json";
import common from "./common.json";
import dailyWork from "./dailyWork.json";
import entries from "./entries.json";
import enums from "./enums.json";
import exportTexts from "./exports.json";
import growth from "./growth.json";
import home from "./home.json";
import imports from "./imports.json";
import location from "./location.json";
import monitoring from "./monitoring.json";
import photos from "./photos.json";
import reports from "./reports.json";
import settings from "./settings.json";
import sync from "./sync.json";
import vaccines from "./vaccines.json";
import validation from "./validation.json";
import visits from "./visits.json";

export default {
  admin,
  auth,
  beneficiaries,
  centres,
  common,
  dailyWork,
  entries,
  enums,
  exports: exportTexts,
  growth,
  home,
  imports,
  location,
  monitoring,
  photos,
  reports,
  settings,
  sync,
  vaccines,
  validation,
  visits,
};
