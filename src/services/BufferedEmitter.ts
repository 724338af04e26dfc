/** Delivers events to one listener, and buffers them while none is set. */
export class BufferedEmitter<Event> {
  private readonly bufferedEvents: Event[] = [];
  private listener: ((event: Event) => void) | null = null;

  emitEvent(event: Event): void {
    if (this.listener) {
      this.listener(event);
    } else {
      this.bufferedEvents.push(event);
    }
  }

  /** Returns a function that removes `listener`. */
  setListener(listener: (event: Event) => void): () => void {
    this.listener = listener;
    this.bufferedEvents.splice(0).forEach((event) => listener(event));
    return () => {
      this.listener = null;
    };
  }
}
