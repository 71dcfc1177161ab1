import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

// Public research diaries, which are not part of the project. Tests that need them skip where they are absent.
const FOLDER = resolve(process.env.DIARY_DATA ?? '../shared/data');

export const hasPublicData = existsSync(FOLDER);
export const publicDataPath = (name) => resolve(FOLDER, name);
