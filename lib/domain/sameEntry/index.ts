// Decides what a file, a backup or the health store has in common with the diary (pairs.ts), and takes each
// such value from one of its two rows (duplicates.ts). The plans choose which, and say what to store.

export { startComparison, withoutSecondApp } from './pairs';
export { type ImportCounts, type ImportPlan, planImport, type RowChange } from './planImport';
export { planInsulins, type StoredInsulin } from './planInsulins';
export { planRestore, type RestoreCounts, type RestorePlan } from './planRestore';
export { type FormerValue, hasNumbers, isBare, isEmpty, type StoredRow } from './rows';
