import { router } from 'expo-router';
import type { Context } from '../../domain/entry';

export type EditorRequest = { entryId: string } | { context?: Context; startAt?: 'insulin' };

/** Opens an entry, or a new one. A draft that is already open is never destroyed. */
export function useOpenEditor(): (request?: EditorRequest) => void {
  return (request) => router.push({ pathname: '/entry', params: { ...request } });
}
