export class HomeStore {
  async load() {}

  dispose() {}
}
