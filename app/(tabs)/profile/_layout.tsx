export { ProfileColumns as default } from '@/components/profile/ProfileColumns';
export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

export const unstable_settings = { anchor: 'index' };
