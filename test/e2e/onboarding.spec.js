import { startDjangoServer } from "../support/djangoServer";
import { startSmtpServer } from "../support/smtpServer";
import {
  redeemInvitation,
  CODE_PATTERN,
  fillInvitation,
  openAdministration,
  readIssuedCode,
} from "./support/accountActions";
import { importFile, openImport } from "./support/centreImport";
import { test as baseTest, expect } from "./support/fixtures";

const ADMIN = { name: "Asha Rao", phone: "9876500001", password: "banyan-root-31" };
const WORKER = { name: "Sunita Devi", phone: "9876500002", email: "sunita@example.org", password: "neem-leaf-77" };

const test = baseTest.extend({
  smtpServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const smtpServer = await startSmtpServer();
      await provide(smtpServer);
      await smtpServer.stop();
    },
    { scope: "worker" },
  ],

  /** Django on an empty database, sending its mail to `smtpServer`. */
  server: [
    async ({ smtpServer }, provide) => {
      const server = await startDjangoServer({ isSeeded: false, environment: { EMAIL_URL: smtpServer.url } });
      await provide(server);
      await server.stop();
    },
    { scope: "worker", timeout: 300_000 },
  ],
});

test("from an empty database to an invited worker who sees only her centre", async ({
  server,
  smtpServer,
  openPhone,
}) => {
  const options = ["--name", ADMIN.name, "--phone", ADMIN.phone, "--region", "Sitapur"];
  const [adminCode] = (await server.runCommand(["create_first_administrator", ...options])).match(CODE_PATTERN);
  const adminPhone = await openPhone();
  await redeemInvitation(adminPhone, { identifier: ADMIN.phone, code: adminCode, password: ADMIN.password });

  await openImport(adminPhone);
  await importFile(adminPhone, "centres.csv", "Centre code,Centre name\n0101,Rampur 1\n0102,Devipur");

  await openAdministration(adminPhone, "admin.users.title");
  await fillInvitation(adminPhone, { ...WORKER, selection: "Rampur 1" });
  await adminPhone.getButton("Done").click();
  await adminPhone.getButton("Create invitation").click();
  const shownCode = await readIssuedCode(adminPhone);

  await expect
    .poll(() => smtpServer.mails)
    .toEqual([
      {
        to: WORKER.email,
        subject: "Your Bagiya invitation / बगिया का आमंत्रण",
        text: expect.stringContaining(shownCode),
      },
    ]);

  const workerPhone = await openPhone();
  await redeemInvitation(workerPhone, { identifier: WORKER.email, code: shownCode, password: WORKER.password });
  const secondPhone = await openPhone(WORKER);
  await secondPhone.openTab("Centres");

  await expect(secondPhone.getText(/^1\scentre$/)).toBeVisible();
  await expect(secondPhone.getRow("0101").last()).toContainText("Rampur 1");
  await expect(secondPhone.getText("Devipur")).toHaveCount(0);
});
