/**
 * An event emitter that keeps the latest event emitted while it had no
 * listener, and delivers that event once to the next listener.
 */
export class BufferedEmitter<Event> {
  private readonly listeners = new Set<(event: Event) => void>();
  private bufferedEvent: Event | null = null;

  emit(event: Event): void {
    if (this.listeners.size === 0) {
      this.bufferedEvent = event;
      return;
    }
    this.listeners.forEach(listener => listener(event));
  }

  subscribe(listener: (event: Event) => void): () => void {
    this.listeners.add(listener);
    const event = this.bufferedEvent;
    this.bufferedEvent = null;
    if (event !== null) {
      listener(event);
    }
    return () => {
      this.listeners.delete(listener);
    };
  }
}
