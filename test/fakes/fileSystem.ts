// expo-file-system. It opens file: addresses, and most of it is synchronous.
export const disk = new Map();

export const Paths = {cache: 'file:///cache'};

export class File {
  constructor(...parts) {
    this.uri = parts.join('/');
  }
  get size() {
    return disk.get(this.uri)?.length ?? 0;
  }
  create({overwrite = false} = {}) {
    if (disk.has(this.uri) && !overwrite) throw new Error('It already exists');
    disk.set(this.uri, new Uint8Array());
  }
  write(bytes) {
    disk.set(this.uri, bytes);
  }
  async bytes() {
    if (!disk.has(this.uri)) throw new Error('It does not exist');
    return disk.get(this.uri);
  }
  delete() {
    if (!disk.delete(this.uri)) throw new Error('It does not exist');
  }
}
