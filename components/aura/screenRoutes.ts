import type { Href } from 'expo-router';

import type { AnswerAction } from '@/services/api';

/** Returns undefined for a `screen` that only a newer version of the app has. */
export function getScreenHref(screen: string, profileId: string): Href | undefined {
  const hrefsByScreen: Record<AnswerAction['screen'], Href> = {
    today: '/',
    cabinet: '/cabinet',
    scan: '/scan',
    search: '/search',
    history: '/history',
    addItem: '/items/new',
    safetyCheck: '/safety-check',
    healthProfile: `/profiles/${profileId}`,
    profiles: '/profiles',
    settings: '/settings',
    reminderSettings: '/settings/reminders',
    textSize: '/settings/text-size',
    export: '/settings/export',
    privacy: '/settings/privacy',
    about: '/settings/about',
    healthWeek: '/health-week',
    paywall: '/paywall',
    tour: '/tour',
  };
  // A Map has no inherited keys, such as "constructor".
  return new Map(Object.entries(hrefsByScreen)).get(screen);
}
