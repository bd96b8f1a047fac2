import { phone } from '../phone';

// After expo-file-system's File and Directory. `phone.files` holds the path of every file and folder.

class Entry {
  constructor(parent, name) {
    this.uri = `${parent.uri}/${name}`;
  }

  get exists() {
    return phone.files.has(this.uri);
  }

  create() {
    if (this.exists) throw new Error('It already exists');
    phone.files.add(this.uri);
  }

  delete() {
    if (!this.exists) throw new Error('It does not exist');
    for (const uri of phone.files) if (`${uri}/`.startsWith(`${this.uri}/`)) phone.files.delete(uri);
  }

  static async downloadFileAsync(url, file) {
    if (!phone.connected) throw new Error('Unable to download a file');
    file.create();
    return file;
  }
}

export const fileSystem = { Directory: Entry, File: Entry, Paths: { cache: { uri: 'file:///cache' } } };

export const sharing = { shareAsync: async (uri) => void phone.dialogs.push(`share ${uri}`) };
