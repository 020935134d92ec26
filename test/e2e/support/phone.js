import { expect } from "@playwright/test";

import { t } from "../../../i18n";

const LOCALE_BY_LANGUAGE = { en: "en-IN", hi: "hi-IN" };

// Runs in the page. The flag is kept in localStorage so that a phone stays offline across a restart.
function installPreviewSettings(apiUrl) {
  window.previewApiUrl = apiUrl;
  Object.defineProperty(navigator, "onLine", {
    // A method, because tsx would wrap an arrow function in a helper that the page lacks.
    get() {
      return localStorage.getItem("isOffline") !== "true";
    },
  });
  // Without a GPU, drawing a spinner takes as much CPU time as the work that it waits for.
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync("[role=progressbar] * { animation: none !important }");
  document.adoptedStyleSheets = [styleSheet];
}

/** The app in its own browser context, with its own storage, database and network state. */
export class Phone {
  errors = [];
  #isOnline = true;
  #sockets = [];

  static async open(browser, { apiUrl, language, ...contextOptions }) {
    const context = await browser.newContext({
      viewport: { width: 360, height: 780 },
      locale: LOCALE_BY_LANGUAGE[language],
      timezoneId: "Asia/Kolkata",
      ...contextOptions,
    });
    const phone = new Phone(await context.newPage());
    await context.addInitScript(installPreviewSettings, apiUrl);
    await phone.#interceptNetwork(apiUrl);
    await phone.page.goto(process.env.PREVIEW_URL);
    return phone;
  }

  constructor(page) {
    this.page = page;
    page.on("pageerror", (error) => this.errors.push(error.stack ?? error.message));
    page.on("console", (message) => message.text().startsWith("Crash report:") && this.errors.push(message.text()));
  }

  // Only the API goes offline: the preview loads its images and its SQLite worker over the network.
  async #interceptNetwork(apiUrl) {
    const context = this.page.context();
    const isApiUrl = (url) => url.host === new URL(apiUrl).host;
    await context.route(isApiUrl, (route) => (this.#isOnline ? route.fallback() : route.abort("internetdisconnected")));
    await context.routeWebSocket(isApiUrl, (socket) => {
      this.#sockets.push(socket);
      return this.#isOnline ? socket.connectToServer() : socket.close();
    });
  }

  async setOnline(isOnline) {
    this.#isOnline = isOnline;
    if (!isOnline) {
      await Promise.all(this.#sockets.splice(0).map((socket) => socket.close()));
    }
    await this.page.evaluate((isOffline) => {
      localStorage.setItem("isOffline", isOffline);
      window.dispatchEvent(new Event(isOffline ? "offline" : "online"));
    }, !isOnline);
  }

  /** Ends the app without warning and opens it again. */
  async restart() {
    await this.page.reload();
  }

  getButton(name) {
    return this.page.getByRole("button", { name, exact: true });
  }

  /** Matches a row by a part of its text. */
  getRow(text) {
    return this.page.getByRole("button", { name: text });
  }

  getRadio(name) {
    return this.page.getByRole("radio", { name, exact: true });
  }

  getField(name) {
    return this.page.getByRole("textbox", { name, exact: true });
  }

  /** Matches visible text only: screens below the top of the stack stay in the document. */
  getText(text) {
    return this.page.getByText(text).filter({ visible: true });
  }

  async fillDate(label, date) {
    const [year, month, day] = date.split("-");
    for (const [part, digits] of Object.entries({ day, month, year })) {
      await this.getField(`${label}: ${t(`common.dateParts.${part}`)}`).fill(digits);
    }
  }

  async openTab(routeName) {
    await this.page.getByRole("tab", { name: t(`common.tabs.${routeName}`) }).click();
  }

  /** Taps a corner of the backdrop, whose centre a tall sheet covers. */
  async closeSheet() {
    await this.getButton(t("common.close"))
      .first()
      .click({ position: { x: 5, y: 5 } });
  }

  /** Goes back until the tabs show. */
  async returnToTabs() {
    const backButton = this.getButton(t("common.back"));
    const tabBar = this.page.getByRole("tablist");
    await expect(async () => {
      if (await backButton.isVisible()) {
        await backButton.click({ timeout: 2000 });
      }
      expect(await tabBar.isVisible()).toBe(true);
    }).toPass({ intervals: [100], timeout: 30_000 });
  }

  async submitCredentials({ phone, password }) {
    await this.getField(t("auth.identifier")).fill(phone);
    await this.getField(t("auth.password")).fill(password);
    await this.getButton(t("auth.signIn")).click();
  }

  async signIn(account) {
    await this.submitCredentials(account);
    await expect(this.page.getByRole("tablist")).toBeVisible({ timeout: 90_000 });
  }

  /** Opens Home and waits until its badge shows `pendingCount`. */
  async expectPendingCount(pendingCount) {
    await this.returnToTabs();
    await this.openTab("Home");
    const badgeText = new RegExp(`^${t("home.badge.pending", { count: pendingCount })}`);
    await expect(this.getRow(badgeText)).toBeVisible({ timeout: 60_000 });
  }
}
