import { readdirSync } from 'node:fs';
import { join } from 'node:path';

const FOLDER = join(__dirname, '../tours');

/**
 * Between them, the tours pass every screen and sheet. Each is [name, tour(page, t, settings, look)], and awaits
 * `look(screen)` at each stop.
 */
export const TOURS = readdirSync(FOLDER).map((file) => [
  file.replace('.ts', ''),
  (...args) => module.require(join(FOLDER, file)).tour(...args),
]);
