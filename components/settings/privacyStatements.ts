import type { IconName } from '@/components/ui/Icon';

interface PrivacyStatement {
  icon: IconName;
  title: string;
  text: string;
}

/** Update these, and docs/privacy.md, whenever a request gains a field. */
export const PRIVACY_SECTIONS: { caption: string; statements: PrivacyStatement[] }[] = [
  {
    caption: 'Sent to our server, not saved',
    statements: [
      {
        icon: 'barcode-outline',
        title: 'Barcodes and searches',
        text: 'The product’s number, or the words you type and the filters you pick. We look them up with the FDA and NIH, without saying who asked.',
      },
      {
        icon: 'camera-outline',
        title: 'Label photos',
        text: 'The photo, without its location. It may show a name, as on a pharmacy bottle. Only product words and codes go on to the FDA and NIH.',
      },
      {
        icon: 'document-text-outline',
        title: 'Labels and recall checks',
        text: 'Which official labels you open or check, so that we can ask the FDA and NIH. A safety check sends those of one person’s whole Cabinet.',
      },
      {
        icon: 'chatbubble-outline',
        title: 'Questions to Aura',
        text: 'The words of your question. While a medicine is picked, each question also says which label that is. Speech becomes text on this phone.',
      },
      {
        icon: 'globe-outline',
        title: 'Your internet address',
        text: 'It comes with every request. We use it to limit heavy traffic and never log it. Everything is encrypted on the way.',
      },
    ],
  },
  {
    caption: 'Saved on our server, if you agree',
    statements: [
      {
        icon: 'notifications-outline',
        title: 'Reminder schedule',
        text: 'Medicine names, their times, days and start and end dates, your time zone, phone type and notification address, under random codes. Apple or Google delivers these reminders. Delete it all in Settings, under Reminders.',
      },
    ],
  },
  {
    caption: 'Never sent to us',
    statements: [
      {
        icon: 'people-outline',
        title: 'People and their records',
        text: 'Profile names, allergies, notes, dose amounts, dose history, and the lot numbers and expiry dates you save. The exception is what you put in a search, question or photo yourself.',
      },
      {
        icon: 'pulse-outline',
        title: 'Health Week',
        text: 'Steps, sleep and heart rate are read on this phone and not saved by Doseleaf.',
      },
    ],
  },
  {
    caption: 'Seen by others',
    statements: [
      {
        icon: 'storefront-outline',
        title: 'Apple and Google',
        text: 'They give this phone its notification address and handle any purchase. On Android, Google’s barcode reader can send Google usage statistics, but no pictures.',
      },
      {
        icon: 'open-outline',
        title: 'Links you open',
        text: 'A link to an official label opens in your browser, so that site sees your visit.',
      },
    ],
  },
  {
    caption: 'Copies that you control',
    statements: [
      {
        icon: 'phone-portrait-outline',
        title: 'Your phone’s own backup',
        text: 'An iPhone’s backup to iCloud or a computer may include everything in Doseleaf: people, allergies, medicines, history, chats and searches. Android’s cloud backup includes none of it.',
      },
      {
        icon: 'share-outline',
        title: 'Files you export',
        text: 'They go only where you send them. Erasing the app’s data doesn’t remove those copies.',
      },
    ],
  },
];
