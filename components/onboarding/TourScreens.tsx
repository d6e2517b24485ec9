import { router } from 'expo-router';

import { goBack } from '@/hooks/goBack';

import { Tour } from './Tour';

export function WelcomeScreen() {
  return <Tour finishLabel="Create profile" onFinish={() => router.push('/create-profile')} />;
}

export function TourReplayScreen() {
  return <Tour finishLabel="Done" onFinish={goBack} />;
}
