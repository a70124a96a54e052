import type JSZip from 'jszip';

export interface EventQueue<Event> {
  pushEvent(event: Event): void;
  /** Waits while the queue is empty. Only one call may be pending. */
  takeEvent(): Promise<Event>;
}

export type OutputEvent =
  { kind: 'data'; chunk: Uint8Array } | { kind: 'error'; error: Error } | { kind: 'end' };

/** `onEmpty` is called whenever `takeEvent` has to wait. */
export function createEventQueue<Event extends object>(onEmpty?: () => void): EventQueue<Event> {
  const events: Event[] = [];
  let resolveTake: ((event: Event) => void) | null = null;
  return {
    pushEvent(event) {
      if (resolveTake) resolveTake(event);
      else events.push(event);
      resolveTake = null;
    },
    takeEvent: async () =>
      events.shift() ??
      new Promise<Event>((resolve) => {
        resolveTake = resolve;
        onEmpty?.();
      }),
  };
}

export function subscribeToOutput(
  stream: JSZip.JSZipStreamHelper<Uint8Array>,
  onEvent: (event: OutputEvent) => void,
): void {
  stream
    .on('data', (chunk) => onEvent({ kind: 'data', chunk }))
    .on('error', (error) => onEvent({ kind: 'error', error }))
    .on('end', () => onEvent({ kind: 'end' }));
}
