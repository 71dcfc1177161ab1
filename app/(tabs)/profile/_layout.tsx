export { ProfileColumns as default } from '@/components/profile/ProfileColumns';

export const unstable_settings = { anchor: 'index' };
