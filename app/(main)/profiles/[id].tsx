export { HealthProfileScreen as default } from '@/components/profiles/HealthProfileScreen';
