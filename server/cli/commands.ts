import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { emailSchema } from '@family-office/core/schemas/auth';
import { daySchema } from '@family-office/core/schemas/common';
import { runOperatorTask } from '@/host/operator';
import { restoreBackup } from '@/host/restore';
import { secretKeyFile } from '@/host/secretKey';
import { serve } from '@/host/serve';
import { defaultDataFolder, openStorage } from '@/host/storage';
import { IN_MEMORY, readSettings, type Settings } from '@/lib/settings';

const HELP = `Usage: family-office [command]

  serve                   Run the server (the default)
  backup <file>           Write all data to a file, even while the server runs
  restore <file>          Fill a new DATA_DIR, or an empty PostgreSQL database, from a backup
  licence <email>         Show a user's licence, or change it, even while the server runs:
    --suspend               refuse the user's portfolio requests
    --until <YYYY-MM-DD>    give it a last day
    --activate              lift a suspension, and clear the last day unless --until is given
  --help                  Show this

Settings are environment variables: PORT, HOST, DATA_DIR, DATABASE_URL, SECRET_KEY, SMTP_URL, MAIL_FROM,
SIGN_UP, AGGREGATOR_URL, AGGREGATOR_DAILY_REQUESTS, TRUSTED_PROXIES and LOG_LEVEL. See docs/running.md.
The data folder is ${process.env.DATA_DIR || defaultDataFolder()}.`;

const misuse = (problem: string): Error => new Error(`${problem} See "family-office --help".`);

function onlyArgument(positionals: string[], name: string): string {
  if (positionals.length !== 1) throw misuse(`This command takes one ${name}.`);
  return positionals[0]!;
}

function fileArgument(args: string[]): string {
  return resolve(onlyArgument(parseArgs({ args, allowPositionals: true }).positionals, 'file name'));
}

function printNetworkAddresses(port: string): void {
  for (const network of Object.values(networkInterfaces()).flat()) {
    if (network?.family === 'IPv4' && !network.internal)
      console.log(`On this network: http://${network.address}:${port}`);
  }
}

async function serveUntilStopped(settings: Settings, args: string[]): Promise<string> {
  if (args.length > 0) throw misuse('"serve" takes no arguments: its settings are environment variables.');
  // Heard for good, because npm passes on a Ctrl-C that the terminal has already sent here.
  const stopSignal = new Promise((heard) => process.on('SIGINT', heard).on('SIGTERM', heard));
  const server = await serve(settings);

  if (!settings.SMTP_URL) console.log('No mail server is set, so sign-in codes appear here.');
  if (settings.DATABASE_URL && !settings.SECRET_KEY && settings.DATA_DIR !== IN_MEMORY) {
    console.log(`Other instances need SECRET_KEY set to the key in ${secretKeyFile(settings)}.`);
  }
  console.log(`Open ${server.origin}/app`);
  if (settings.HOST === '0.0.0.0' || settings.HOST === '::')
    printNetworkAddresses(new URL(server.origin).port);
  await stopSignal;
  await server.stop();
  return 'Stopped.';
}

function backup(settings: Settings, args: string[]): Promise<string> {
  const file = fileArgument(args);
  if (existsSync(file)) throw new Error(`${file} already exists. Choose another name.`);
  return runOperatorTask(settings, { name: 'backup', file });
}

async function restore(settings: Settings, args: string[]): Promise<string> {
  const file = fileArgument(args);
  const storage = await openStorage(settings);
  return restoreBackup(storage, file).finally(storage.close);
}

function licence(settings: Settings, args: string[]): Promise<string> {
  const { positionals, values } = parseArgs({
    args,
    allowPositionals: true,
    options: { suspend: { type: 'boolean' }, activate: { type: 'boolean' }, until: { type: 'string' } },
  });
  const { suspend, activate, until } = values;
  const email = emailSchema.safeParse(onlyArgument(positionals, 'e-mail address')).data;
  if (!email) throw misuse(`"${positionals[0]}" is not an e-mail address.`);
  if (suspend && activate) throw misuse('Choose --suspend or --activate, not both.');
  if (!daySchema.optional().safeParse(until).success)
    throw misuse('--until takes a date, written YYYY-MM-DD.');

  const change = activate
    ? { email, licenceSuspended: false, licenceExpiresOn: until ?? null }
    : { email, licenceSuspended: suspend, licenceExpiresOn: until };
  return runOperatorTask(settings, { name: 'licence', change });
}

const COMMANDS = new Map<string, (settings: Settings, args: string[]) => Promise<string>>([
  ['serve', serveUntilStopped],
  ['backup', backup],
  ['restore', restore],
  ['licence', licence],
]);

/** Runs a command line to its end, and returns what to print. */
export async function runCommand([name = 'serve', ...args]: string[]): Promise<string> {
  if ([name, ...args].some((word) => word === '--help' || word === '-h')) return HELP;
  const command = COMMANDS.get(name);
  if (!command) throw misuse(`There is no command "${name}".`);

  const folder = process.env.DATA_DIR || defaultDataFolder();
  return command(
    readSettings({ ...process.env, DATA_DIR: folder === IN_MEMORY ? folder : resolve(folder) }),
    args,
  );
}
