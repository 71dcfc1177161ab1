import type { UsageCounter } from '../../domain/usage';
import { readCounters } from '../../storage/usage';
import { type Live, useLiveQuery } from '../core/live';

export function useUsageCounters(): Live<UsageCounter[]> {
  return useLiveQuery({ key: ['usageCounters'], topics: ['usage'], read: readCounters });
}
