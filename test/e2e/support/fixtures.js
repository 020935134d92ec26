import { test as baseTest, expect } from "@playwright/test";

import { setLanguage } from "../../../i18n";
import { startDjangoServer } from "../../support/djangoServer";
import { Phone } from "./phone";

export const test = baseTest.extend({
  /** Django on a seeded PostgreSQL database, shared by the tests of one worker. */
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const server = await startDjangoServer();
      await provide(server);
      await server.stop();
    },
    { scope: "worker", timeout: 300_000 },
  ],

  language: ["en", { option: true }],

  /** `openPhone(account?, options?)` opens the app and signs `account` in. An error in the app fails the test. */
  openPhone: async ({ browser, server, language }, provide) => {
    const phones = [];
    setLanguage(language);
    await provide(async (account, options) => {
      const phone = await Phone.open(browser, { apiUrl: server.url, language, ...options });
      phones.push(phone);
      if (account) {
        await phone.signIn(account);
      }
      return phone;
    });
    await Promise.all(phones.map((phone) => phone.page.context().close()));
    expect(phones.flatMap((phone) => phone.errors)).toEqual([]);
  },
});

export { expect };
