export class Emitter {
  private readonly handlers = new Set<() => void>();

  subscribe = (handler: () => void) => {
    this.handlers.add(handler);
    return () => void this.handlers.delete(handler);
  };

  emit() {
    for (const handler of [...this.handlers]) handler();
  }

  clear() {
    this.handlers.clear();
  }
}
