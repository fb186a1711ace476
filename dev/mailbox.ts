import { simpleParser, type ParsedMail } from 'mailparser';
import { once } from 'node:events';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

export interface ReceivedMail extends ParsedMail {
  /** Who the mail was really addressed to, whatever its headers say. */
  recipients: string[];
}

/** A local SMTP server that hands each mail to `onMail` and sends nothing on. */
export async function startMailbox(
  port: number,
  onMail: (mail: ReceivedMail) => void,
  options: SMTPServerOptions = {},
): Promise<SMTPServer> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      onMail({ ...(await simpleParser(stream)), recipients });
      done();
    },
    ...options,
  });
  server.on('error', (error) => console.warn(`Mailbox: ${error.message}`));
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return server;
}
