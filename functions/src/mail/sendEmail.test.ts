import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { sendEmail } from './sendEmail';
import { SmtpMailer } from './SmtpMailer';

const SMTP_PASSWORD = 'smtp-password';
const EMAIL = {
  to: 'alex@example.com',
  subject: 'Your Sorrel code',
  text: '012345',
};

let server: SMTPServer;
let deliveries: { recipients: string[]; source: string }[];

beforeEach(async () => {
  deliveries = [];
  server = new SMTPServer({
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth({ username, password }, _session, callback) {
      callback(password === SMTP_PASSWORD ? null : new Error('Invalid login'), {
        user: username,
      });
    },
    async onData(stream, { envelope }, callback) {
      const source = await readText(stream);
      deliveries.push({
        recipients: envelope.rcptTo.map(({ address }) => address),
        source,
      });
      callback();
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
});

afterEach(() => new Promise<void>(resolve => server.close(resolve)));

function createMailer(password = SMTP_PASSWORD) {
  const { port } = server.server.address() as AddressInfo;
  return new SmtpMailer(() => ({
    url: `smtp://sorrel:${password}@127.0.0.1:${port}`,
    fromAddress: 'hello@sorrel.example',
  }));
}

it('delivers over SMTP to the one recipient', async () => {
  await sendEmail(createMailer(), EMAIL);

  expect(deliveries).toMatchObject([{ recipients: ['alex@example.com'] }]);
});

it('sends the sender, subject and text', async () => {
  await sendEmail(createMailer(), EMAIL);

  expect(deliveries[0]?.source.split('\r\n')).toEqual(
    expect.arrayContaining([
      'From: Sorrel <hello@sorrel.example>',
      'Subject: Your Sorrel code',
      '012345',
    ]),
  );
});

it('rejects when the server refuses the credentials', async () => {
  await expect(
    sendEmail(createMailer('wrong-password'), EMAIL),
  ).rejects.toMatchObject({ code: 'EAUTH' });
});

it.each(['subject', 'text'])(
  'sends nothing when the %s has a blocked word',
  async field => {
    const email = { ...EMAIL, [field]: 'Your prescription' };

    await expect(sendEmail(createMailer(), email)).rejects.toThrow(
      'blocked words',
    );
    expect(deliveries).toEqual([]);
  },
);
