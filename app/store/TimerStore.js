export class TimerStore {
  async load() {}

  dispose() {}
}
