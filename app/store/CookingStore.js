export class CookingStore {
  async load() {}

  dispose() {}
}
