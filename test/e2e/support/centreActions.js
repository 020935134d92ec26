import sharp from "sharp";

import { t } from "../../../i18n";

export const GPS_OPTIONS = {
  permissions: ["geolocation"],
  geolocation: { latitude: 27.0361, longitude: 81.1669, accuracy: 12 },
};

/** Answers the camera that `openCamera` opens with a JPEG of `width` by `height` pixels. */
async function supplyPhoto(phone, openCamera, { width = 2560, height = 1920 } = {}) {
  const buffer = await sharp("assets/centreScene.webp")
    .flatten({ background: "#9CD" })
    .resize(width, height)
    .jpeg()
    .toBuffer();
  const [fileChooser] = await Promise.all([phone.page.waitForEvent("filechooser"), openCamera()]);
  await fileChooser.setFiles({ name: "photo.jpg", mimeType: "image/jpeg", buffer });
  await phone.getButton(t("photos.remove")).waitFor();
}

export async function takePhoto(phone, size) {
  await phone.getButton(t("photos.add")).click();
  await supplyPhoto(phone, () => phone.getButton(t("photos.camera")).click(), size);
}

export async function openCentre(phone, name) {
  await phone.returnToTabs();
  await phone.openTab("Centres");
  await phone.getRow(name).first().click();
  await phone.getButton(t("centres.detail.edit")).waitFor();
}

export async function fillNewCentre(phone, { name, code, regionName }) {
  await phone.openTab("Centres");
  await phone.getButton(t("centres.list.new")).click();
  await phone.getField(t("centres.fields.name")).fill(name);
  await phone.getField(t("centres.fields.code")).fill(code);
  await phone.getRow(`${t("centres.fields.region")}: `).click();
  await phone.getRadio(regionName).click();
}
