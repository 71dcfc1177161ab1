// expo-sqlite on sql.js, with its files in Expo's in-memory file system. It refuses what both phones refuse.
import { Directory, File, Paths } from 'expo-file-system';
import initSqlJs from 'sql.js';

const folder = () => new Directory(Paths.document, 'SQLite');
const open = new Map();

export const defaultDatabaseDirectory = '/mock/document/SQLite';

/** As when the app's process ends. */
export function closeAll() {
  for (const { save } of open.values()) save();
  open.clear();
}

export async function openDatabaseAsync(name) {
  folder().create({ idempotent: true });
  const file = new File(folder(), name);
  if (!file.exists) file.create();
  const database = new (await initSqlJs()).Database(file.bytesSync());
  let statements = 0;
  const handle = {
    save() {
      // sql.js cannot export a file that it could not read.
      if (!file.textSync().startsWith('SQLite') && file.size > 0) return;
      file.write(database.export());
      database.exec('PRAGMA foreign_keys = ON');
    },
  };
  open.set(name, handle);
  function live() {
    if (open.get(name) !== handle) throw new Error('Access to closed resource');
    return database;
  }

  return {
    execAsync: async (script) => void live().exec(script),
    async prepareAsync(query) {
      live().prepare(query).free();
      statements++;
      return {
        async executeAsync(params) {
          const statement = live().prepare(query, params);
          const rows = [];
          try {
            while (statement.step()) rows.push(statement.getAsObject());
          } finally {
            statement.free();
          }
          return { changes: database.getRowsModified(), getAllAsync: async () => rows };
        },
        finalizeAsync: async () => void statements--,
      };
    },
    async closeAsync() {
      if (statements > 0) throw new Error('unable to close due to unfinalized statements');
      handle.save();
      open.delete(name);
    },
  };
}

export async function deleteDatabaseAsync(name) {
  const file = new File(folder(), name);
  if (open.has(name)) throw new Error(`Unable to delete database '${name}' that is currently open`);
  if (!file.exists) throw new Error(`Database '${name}' not found`);
  file.delete();
}
