export { WelcomeScreen as default } from '@/components/onboarding/TourScreens';
