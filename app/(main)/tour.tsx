export { TourReplayScreen as default } from '@/components/onboarding/TourScreens';
