export class SearchStore {
  async load() {}

  dispose() {}
}
