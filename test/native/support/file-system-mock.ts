/** File contents by URI. */
export const storedFiles = new Map<string, Uint8Array>();

export const Paths = { cache: { uri: 'file:///cache' } };

class FileSystemEntry {
  readonly uri: string;

  constructor(parent: { uri: string }, name: string) {
    this.uri = `${parent.uri}/${name}`;
  }
}

export class File extends FileSystemEntry {
  create() {
    this.write(new Uint8Array());
  }

  write(content: Uint8Array) {
    storedFiles.set(this.uri, content);
  }
}

export class Directory extends FileSystemEntry {
  get exists() {
    return this.listFileUris().length > 0;
  }

  delete() {
    for (const uri of this.listFileUris()) storedFiles.delete(uri);
  }

  private listFileUris() {
    return [...storedFiles.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
  }
}
