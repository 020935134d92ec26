import { simpleParser } from "mailparser";
import { once } from "node:events";
import { SMTPServer } from "smtp-server";

/**
 * Starts an SMTP server on a free loopback port. `url` suits EMAIL_URL, and `mails` collects `{ to, subject, text }`.
 */
export async function startSmtpServer() {
  const mails = [];
  const server = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onData(stream, { envelope }, finish) {
      simpleParser(stream).then(({ subject, text }) => {
        mails.push({ to: envelope.rcptTo[0].address, subject, text });
        finish();
      }, finish);
    },
  });
  const listener = server.listen(0, "127.0.0.1");
  await once(listener, "listening");

  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    mails,
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
