// Adds to Expo's in-memory file system what it lacks of the phones' own behaviour.
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

const IS_ANDROID = Platform.OS === 'android';
const { copy, create, move, open, rename } = File.prototype;
const isProvided = ({ uri }) => uri.startsWith('content:');
let documents = 0;

File.prototype.create = function (options) {
  if (isProvided(this)) throw new Error('File.create function does not work with SAF content:// uris');
  return create.call(this, options);
};

File.prototype.rename = function (name) {
  if (isProvided(this)) throw new Error('This method cannot be used with content URIs');
  if (new File(this.parentDirectory, name).exists) throw new Error('The destination already exists');
  return rename.call(this, name);
};

// A provider's address for a document need not have the document's name in it.
File.prototype.move = function (to, options) {
  if (!to.exists && to instanceof Directory) throw new Error('The destination does not exist');
  return move.call(this, isProvided(to) ? new File(to, `document${++documents}`) : to, options);
};

// A network provider answers with a pipe, whose size is 0 and which cannot seek.
const isPipe = ({ uri }) => uri.startsWith('content://network/');

File.prototype.copy = async function (to, options) {
  return isPipe(this) ? to.create() : copy.call(this, to, options);
};

File.prototype.open = function (mode) {
  if (isPipe(this)) throw new Error("Unable to read from a file handle: 'Illegal seek'");
  return open.call(this, mode);
};

/** Makes the folder picker give a new folder, or be closed with no choice. */
export function willPickFolder(isPicked = true, provider = 'storage') {
  const folder = IS_ANDROID
    ? new Directory(`content://${provider}/tree/folder${++documents}`)
    : new Directory(Paths.bundle, `Picked${++documents}`);
  folder.create({ intermediates: true });
  const closed = IS_ANDROID
    ? 'The file picker was cancelled by the user'
    : 'File picking was cancelled by the user';
  Directory.pickDirectoryAsync = jest.fn(() =>
    isPicked ? Promise.resolve(folder) : Promise.reject(new Error(closed)),
  );
  return folder;
}
