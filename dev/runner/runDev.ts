import { parseArgs } from 'node:util';
import { getFunctionUrl } from '../functionUrl';
import { readPorts } from '../nodeEnvironment';
import { getLoopbackUrl } from '../ports';
import { TEST_LOGIN_PASSWORD, TEST_LOGINS } from '../testLogins';
import { checkEmulatorPrerequisites, startEmulators } from './emulators';
import { assertPortsFree } from './prerequisites';
import { printLine, runSupervised, type Supervisor } from './Supervisor';
import { startDevServer, startMetro } from './webServers';

const SERVICES = ['preview', 'backoffice', 'metro', 'emulators'] as const;
type Service = (typeof SERVICES)[number];

const SCHEDULED_JOB_INTERVAL_MS = 60_000;

function parseServices(): Service[] {
  const { values } = parseArgs({ options: { only: { type: 'string' } } });
  return values.only?.split(',').map(parseService) ?? [...SERVICES];
}

function parseService(name: string): Service {
  const service = SERVICES.find(candidate => candidate === name.trim());
  if (service === undefined) {
    throw new Error(`--only takes ${SERVICES.join(', ')}; got "${name}".`);
  }
  return service;
}

function checkPrerequisites(service: Service): Promise<void> {
  return service === 'emulators'
    ? checkEmulatorPrerequisites()
    : assertPortsFree([service]);
}

async function startService(
  supervisor: Supervisor,
  service: Service,
): Promise<void> {
  if (service === 'emulators') {
    await startEmulators(supervisor, { watchFunctions: true });
    setInterval(runScheduledJobs, SCHEDULED_JOB_INTERVAL_MS);
  } else if (service === 'metro') {
    await startMetro(supervisor);
  } else {
    await startDevServer(supervisor, service);
  }
}

/** The emulator never fires onSchedule functions. */
async function runScheduledJobs(): Promise<void> {
  const url = getFunctionUrl(readPorts(), 'runScheduledJobs');
  try {
    const response = await fetch(url, { method: 'POST' });
    if (!response.ok) {
      printLine('jobs', `runScheduledJobs returned HTTP ${response.status}`);
    }
  } catch (error) {
    printLine('jobs', `runScheduledJobs failed: ${String(error)}`);
  }
}

function printSummary(services: Service[]): void {
  const ports = readPorts();
  const portNames = services.flatMap(service =>
    service === 'emulators'
      ? (['auth', 'firestore', 'functions'] as const)
      : service,
  );
  console.log('\nSorrel is ready. Ctrl-C stops it.\n');
  for (const name of portNames) {
    console.log(`  ${name.padEnd(19)}${getLoopbackUrl(ports[name])}`);
  }
  console.log(`\nTest logins (password: ${TEST_LOGIN_PASSWORD})\n`);
  for (const { email, description } of TEST_LOGINS) {
    console.log(`  ${email.padEnd(19)}${description}`);
  }
}

runSupervised(async supervisor => {
  const services = parseServices();
  for (const service of services) {
    await checkPrerequisites(service);
  }
  console.log(`Starting ${services.join(', ')}…`);
  await Promise.all(services.map(service => startService(supervisor, service)));
  printSummary(services);
});
