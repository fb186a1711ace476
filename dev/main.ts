import concurrently from 'concurrently';
import { networkInterfaces } from 'node:os';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { startMailbox, type ReceivedMail } from './mailbox.ts';
import { DATABASE_URL } from './postgres.ts';
import { prepareDatabase } from './prepareDatabase.ts';
import { TEST_LOGINS } from './seed/seedDatabase.ts';
import { localSettings } from './settings.ts';

const PORTS = { mailbox: 2525, api: 4000, metro: 8081, preview: 8082 };
const PHOTO_FOLDER = fileURLToPath(new URL('.data/photos', import.meta.url));

function lanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const found = addresses.find((address) => address?.family === 'IPv4' && !address.internal);
  if (!found) throw new Error('--lan needs this computer to be on a network.');
  return found.address;
}

function printMail({ recipients, subject, text }: ReceivedMail): void {
  console.log(`\n[mail] To ${recipients.join(', ')}: ${subject}\n${text}`);
}

function runPrograms(apiUrl: string, isLan: boolean): Promise<unknown> {
  const smtpUrl = `smtp://127.0.0.1:${PORTS.mailbox}`;
  const serverSettings = {
    ...localSettings({
      databaseUrl: DATABASE_URL,
      publicUrl: apiUrl,
      photoFolder: PHOTO_FOLDER,
      smtpUrl,
    }),
    HOST: isLan ? '0.0.0.0' : '127.0.0.1',
  };
  const appSettings = {
    EXPO_PUBLIC_API_URL: apiUrl,
    EXPO_PUBLIC_STORE_URL: 'https://lorg.test/app',
  };

  const programs = [
    { name: 'api', command: 'tsx watch --clear-screen=false dev/api.ts', env: serverSettings },
    {
      name: 'preview',
      command: `expo start dev/preview --port ${PORTS.preview}`,
      env: appSettings,
    },
    // Raw, so that it has the terminal for its QR code and its keys.
    { name: 'phone', command: `expo start --port ${PORTS.metro}`, env: appSettings, raw: true },
  ];
  return concurrently(programs, { killOthersOn: ['success', 'failure'] }).result;
}

async function develop(): Promise<void> {
  const { lan } = parseArgs({ options: { lan: { type: 'boolean', default: false } } }).values;
  const apiUrl = `http://${lan ? lanAddress() : '127.0.0.1'}:${PORTS.api}`;

  await prepareDatabase(DATABASE_URL, PHOTO_FOLDER);
  const mailbox = await startMailbox(PORTS.mailbox, printMail);
  console.log(`Preview: http://localhost:${PORTS.preview}`);
  console.log(`API: ${apiUrl}`);
  console.log(`Test logins: ${TEST_LOGINS.join(' and ')}. Their codes appear here.`);
  await runPrograms(apiUrl, lan).finally(() => mailbox.close());
}

await develop().catch((error: unknown) => {
  // A program that failed has already said why, and rejects with its exit status.
  if (error instanceof Error) console.error(error.message);
  process.exitCode = 1;
});
