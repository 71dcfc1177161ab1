export { ProfileHome as default } from '@/components/profile/ProfileHome';
