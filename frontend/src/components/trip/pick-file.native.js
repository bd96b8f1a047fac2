import { File } from 'expo-file-system';

/** Resolves to the file that the user picks, as a Blob, or to null. Phones know no type for GPX, so any is offered. */
export const pickFile = async () => (await File.pickFileAsync()).result;
