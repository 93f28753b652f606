import { FakeClock } from '../../dev/fakes/FakeClock';
import { FakePushService } from '../../dev/fakes/FakePushService';
import { FakeReminderScheduler } from '../../dev/fakes/FakeReminderScheduler';
import { subscribeToNotificationTaps } from './notificationTaps';

function createServices() {
  return {
    pushService: new FakePushService(),
    reminderScheduler: new FakeReminderScheduler(new FakeClock()),
  };
}

function collectTargets(services: ReturnType<typeof createServices>) {
  const targets: string[] = [];
  subscribeToNotificationTaps(services, target => targets.push(target));
  return targets;
}

function createPush(type: string, wasTapped: boolean) {
  return { title: 'Sorrel', body: 'Update', data: { type }, wasTapped };
}

describe('subscribeToNotificationTaps', () => {
  it.each([
    ['messageReceived', ['messages']],
    ['orderDispatched', ['orders']],
    ['unknownType', []],
  ])('reports a tapped %s push as %j', (type, expected) => {
    const services = createServices();
    const targets = collectTargets(services);

    services.pushService.deliverMessage(createPush(type, true));

    expect(targets).toEqual(expected);
  });

  it('ignores a push that was delivered without a tap', () => {
    const services = createServices();
    const targets = collectTargets(services);

    services.pushService.deliverMessage(createPush('messageReceived', false));

    expect(targets).toEqual([]);
  });

  it('reports a reminder tap made before subscribing', () => {
    const services = createServices();

    services.reminderScheduler.tapReminder('orderOpens');

    expect(collectTargets(services)).toEqual(['orders']);
  });
});
