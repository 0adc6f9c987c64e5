export class ShoppingStore {
  async load() {}

  dispose() {}
}
