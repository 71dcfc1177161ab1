import backup from './backup.json';
import charts from './charts.json';
import common from './common.json';
import csv from './csv.json';
import diary from './diary.json';
import editor from './editor.json';
import health from './health.json';
import profile from './profile.json';
import reminders from './reminders.json';
import report from './report.json';
import review from './review.json';
import search from './search.json';

export const en = {
  backup,
  charts,
  common,
  csv,
  diary,
  editor,
  health,
  profile,
  reminders,
  report,
  review,
  search,
};
