import { runSupervised } from './Supervisor';
import { startTestServers } from './testServers';

runSupervised(async supervisor => {
  await startTestServers(supervisor);
  await supervisor.runTask({
    name: 'playwright',
    command: 'playwright',
    args: ['test', ...process.argv.slice(2), '--project=screenshots'],
    onLine: console.log,
  });
  await supervisor.exitWithCode(0, 'The screenshots are in build/screenshots.');
});
