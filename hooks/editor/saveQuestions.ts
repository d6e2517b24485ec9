import { describeDoseTime, type WordingContext } from '@/domain/items/describeDoseTime';
import { describeSchedule } from '@/domain/items/describeSchedule';
import type { Item } from '@/domain/items/item';
import type { WallClock } from '@/domain/wallClock';
import type { SchedulePreview } from '@/services/items/previewSchedule';
import type { DroppedDoseChoice, PastDoseChoice } from '@/services/items/saveItem';
import { askChoice } from '@/stores/overlayStore';

export function askAboutDuplicate(
  duplicate: Item,
  profileName: string,
  { formatter }: WordingContext,
): Promise<'openExisting' | 'addAgain' | undefined> {
  return askChoice({
    title: `${profileName} already has ${duplicate.name}`,
    message: `${describeSchedule(duplicate, formatter)}. A second entry has its own doses and reminders, so a dose could be taken twice.`,
    choices: [
      { label: 'Open the existing one', value: 'openExisting', variant: 'primary' },
      { label: 'Add a second entry', value: 'addAgain', variant: 'outline' },
      { label: 'Keep editing', value: undefined, variant: 'subtle' },
    ],
  });
}

export function askAboutPastDoses(
  { pastDoses, postponed }: SchedulePreview,
  context: WordingContext,
): Promise<PastDoseChoice | undefined> {
  const isSingle = pastDoses.length === 1;
  const firstDose = describeDoseTime(pastDoses[0], context);
  const sentences = [`${isSingle ? 'It' : 'The first'} was due ${firstDose}.`];
  if (postponed?.lastDose) {
    const lastDose = describeDoseTime(postponed.lastDose, context);
    sentences.push(`Starting with the next dose keeps the count and moves the end to ${lastDose}.`);
  }
  return askChoice({
    title: isSingle
      ? 'Was the first dose taken?'
      : `Were the first ${pastDoses.length} doses taken?`,
    message: sentences.join(' '),
    choices: [
      { label: isSingle ? 'It was taken' : 'They were taken', value: 'taken', variant: 'outline' },
      { label: 'Start with the next dose', value: 'startWithNext', variant: 'outline' },
      { label: 'Keep editing', value: undefined, variant: 'subtle' },
    ],
  });
}

export function askAboutDroppedDoses(
  droppedDoses: WallClock[],
  { formatter }: WordingContext,
): Promise<DroppedDoseChoice | undefined> {
  const isSingle = droppedDoses.length === 1;
  const times = droppedDoses.map(({ time }) => formatter.formatTime(time)).join(' and ');
  return askChoice({
    title: `Keep today’s ${times} ${isSingle ? 'dose' : 'doses'}?`,
    message: 'A new time has already passed today, so today would have fewer doses.',
    choices: [
      { label: 'Yes, change from tomorrow', value: 'keep', variant: 'outline' },
      { label: 'No, change now', value: 'remove', variant: 'outline' },
      { label: 'Keep editing', value: undefined, variant: 'subtle' },
    ],
  });
}
