import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

export const database = {
  open: (name) => openDatabaseAsync(name),
  remove: (name) => deleteDatabaseAsync(name),
};
