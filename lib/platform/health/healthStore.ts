import type { HealthStore } from './healthStore.types';

/** A browser has no health store. */
export const healthStore: HealthStore | null = null;
