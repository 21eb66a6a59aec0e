import { File } from 'expo-file-system';

export function readFileBytes(localUri) {
  return new File(localUri).bytes();
}
