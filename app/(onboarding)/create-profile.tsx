export { CreateProfileScreen as default } from '@/components/profiles/CreateProfileScreen';
