export class BackupStore {
  async load() {}

  dispose() {}
}
