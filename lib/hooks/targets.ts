import type { Targets } from '../domain/targets';
import { readCustomTargets } from '../storage/targets';
import { type Live, useLiveQuery } from './live';

export function useCustomTargets(): Live<Targets> {
  return useLiveQuery({ key: ['customTargets'], topics: ['settings'], read: readCustomTargets });
}
