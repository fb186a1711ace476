import getPort from 'get-port';
import { startMailbox } from '../../dev/mailbox.ts';

function refusal(responseCode, message) {
  return Object.assign(new Error(message), { responseCode });
}

/** A real SMTP server that keeps what it receives, and can go down or refuse. */
export async function openInbox() {
  const port = await getPort({ host: '127.0.0.1' });
  const mails = [];
  let server;

  async function stop() {
    if (server) await new Promise((resolve) => server.close(resolve));
    server = undefined;
  }

  async function start(options = {}) {
    await stop();
    server = await startMailbox(port, (mail) => mails.push(mail), options);
  }

  function mailsTo(address) {
    return mails.filter(({ recipients }) => recipients.includes(address));
  }

  await start();
  return {
    url: `smtp://127.0.0.1:${port}`,
    mails,
    mailsTo,
    lastCodeFor: (address) => mailsTo(address).at(-1).text.match(/\d{6}/)[0],
    start,
    stop,
    refuseRecipients: (code) =>
      start({ onRcptTo: ({ address }, _session, done) => done(refusal(code, `No ${address}`)) }),
    refuseSender: (code) =>
      start({ onMailFrom: (_address, _session, done) => done(refusal(code, 'Unknown sender')) }),
  };
}
