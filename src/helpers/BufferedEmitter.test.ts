import { BufferedEmitter } from './BufferedEmitter';

function collectEvents(emitter: BufferedEmitter<string>): string[] {
  const events: string[] = [];
  emitter.subscribe(event => events.push(event));
  return events;
}

describe('BufferedEmitter', () => {
  it('delivers the latest event emitted before the first subscription', () => {
    const emitter = new BufferedEmitter<string>();
    emitter.emit('first');
    emitter.emit('second');

    expect(collectEvents(emitter)).toEqual(['second']);
  });

  it('delivers a buffered event only once', () => {
    const emitter = new BufferedEmitter<string>();
    emitter.emit('tap');
    collectEvents(emitter);

    expect(collectEvents(emitter)).toEqual([]);
  });

  it('buffers again after the last listener unsubscribes', () => {
    const emitter = new BufferedEmitter<string>();
    const unsubscribe = emitter.subscribe(jest.fn());
    unsubscribe();
    emitter.emit('tap');

    expect(collectEvents(emitter)).toEqual(['tap']);
  });
});
