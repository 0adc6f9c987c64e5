export class ImportStore {
  async load() {}

  dispose() {}
}
