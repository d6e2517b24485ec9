export const TOUR_CARDS = [
  {
    picture: 'scan',
    title: 'Read the real label',
    message: 'Scan a box or bottle to see what its official U.S. label says.',
  },
  {
    picture: 'allergies',
    title: 'Spot your allergies',
    message:
      'Doseleaf compares each ingredient’s name with the allergies you record, and looks for recalls.',
  },
  {
    picture: 'reminders',
    title: 'Take each dose on time',
    message: 'Get a reminder for yourself or someone you care for, and answer it with one tap.',
  },
  {
    picture: 'privacy',
    title: 'Private, and not a doctor',
    message:
      'Your list and allergies stay on this phone. Doseleaf is educational, not a medical device. When in doubt, ask a pharmacist.',
  },
] as const;

export type TourCardContent = (typeof TOUR_CARDS)[number];
