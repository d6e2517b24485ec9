import { insertEvents, selectCurrentEvents, updateEvents } from '@/db/doseEventRepository';
import { updateItem, upsertItem } from '@/db/itemRepository';
import { postponeCourse } from '@/domain/doses/course';
import { isOpen } from '@/domain/doses/doseEvent';
import { listDroppedDoses } from '@/domain/doses/listDroppedDoses';
import {
  type Item,
  type ItemDetails,
  itemDetailsSchema,
  type PackageDetails,
  packageDetailsSchema,
} from '@/domain/items/item';
import { normalizeSchedule } from '@/domain/items/schedule';
import { addDays, toInstant, toLocalDateTime, type WallClock } from '@/domain/wallClock';
import { type DoseContext, type DoseServices, writeDoses } from '@/services/doses/doseContext';
import { createEvent, replanItem } from '@/services/doses/itemStates';

import { selectScheduleDraft } from './previewSchedule';
import { updateRefillNotice } from './refillNotice';
import { requireItem } from './requireItem';

/** `startWithNext` keeps the course's dose count and moves its end. */
export type PastDoseChoice = 'taken' | 'startWithNext';

/** `keep` leaves today's doses at their old times and starts the new schedule tomorrow. */
export type DroppedDoseChoice = 'keep' | 'remove';

export interface SaveItemRequest {
  /** Ignored when editing: an item stays with its profile. */
  profileId: string;
  /** Omit it to add an item. */
  itemId?: string;
  /** A `labelRecordId` must name a cached label. */
  details: ItemDetails;
  pastDoseChoice?: PastDoseChoice;
  droppedDoseChoice?: DroppedDoseChoice;
}

export type SaveItemResult =
  | { status: 'saved'; item: Item }
  /** Nothing was saved. Ask the user, then repeat the request with `pastDoseChoice`. */
  | { status: 'needsPastDoseChoice'; pastDoses: WallClock[] }
  /** Nothing was saved. Ask the user, then repeat the request with `droppedDoseChoice`. */
  | { status: 'needsDroppedDoseChoice'; droppedDoses: WallClock[] };

function getSupplyCountedAt(
  { now }: DoseContext,
  { supplyCount }: ItemDetails,
  existing: Item | null,
): Date | null {
  if (supplyCount === null) return null;
  return existing?.supplyCount === supplyCount ? existing.supplyCountedAt : now.instant;
}

async function insertTakenDoses(
  { connection, now, createId }: DoseContext,
  item: Item,
  doses: WallClock[],
): Promise<void> {
  const events = doses.map((dose) => ({
    ...createEvent(createId(), item, dose),
    state: 'taken' as const,
    actedAt: toInstant(dose, now.timeZone),
  }));
  await insertEvents(connection, events);
}

/** Answered and missed doses keep the name and dose text that they had. */
async function renameOpenEvents({ connection, now }: DoseContext, item: Item): Promise<void> {
  const events = await selectCurrentEvents(connection, [item.id], now.date);
  const ids = events.filter(isOpen).map(({ id }) => id);
  await updateEvents(connection, ids, { itemName: item.name, doseText: item.doseText });
}

/** Adds or edits an item and regenerates its upcoming doses. Rejects with `ZodError` on invalid details. */
export function saveItem(
  services: DoseServices,
  request: SaveItemRequest,
): Promise<SaveItemResult> {
  return writeDoses(services, async (context) => {
    const { connection, now, createId } = context;
    const { itemId, pastDoseChoice, droppedDoseChoice } = request;
    const details = itemDetailsSchema.parse(request.details);
    const schedule = normalizeSchedule(details);
    const existing = itemId ? await requireItem(connection, itemId) : null;

    const draft = await selectScheduleDraft(context, schedule, existing);
    const { item: savedSchedule, pastDoses } = draft;
    if (pastDoses.length > 0 && !pastDoseChoice)
      return { status: 'needsPastDoseChoice', pastDoses };
    const isPostponed = pastDoses.length > 0 && pastDoseChoice === 'startWithNext';

    const droppedDoses =
      existing && pastDoses.length === 0 ? listDroppedDoses(existing, draft, now) : [];
    if (droppedDoses.length > 0 && !droppedDoseChoice) {
      return { status: 'needsDroppedDoseChoice', droppedDoses };
    }
    const startsTomorrow = droppedDoses.length > 0 && droppedDoseChoice === 'keep';
    const tomorrow = toLocalDateTime({ date: addDays(now.date, 1), time: '00:00' });

    const item: Item = {
      ...(existing ?? {
        id: createId(),
        profileId: request.profileId,
        archived: false,
        refillNoticeAt: null,
        createdAt: now.instant,
      }),
      ...details,
      ...(isPostponed ? postponeCourse(schedule, now) : savedSchedule),
      ...(startsTomorrow && { scheduledFrom: tomorrow }),
      supplyCountedAt: getSupplyCountedAt(context, details, existing),
    };
    await upsertItem(connection, item);
    if (!isPostponed) await insertTakenDoses(context, item, pastDoses);
    await renameOpenEvents(context, item);
    await replanItem(context, item);
    await updateRefillNotice(context, item);
    return { status: 'saved', item };
  });
}

/** Links the item to a cached label, or unlinks it with null. */
export function setItemLabel(
  { database }: DoseServices,
  itemId: string,
  labelRecordId: string | null,
): Promise<void> {
  return database.write((connection) => updateItem(connection, itemId, { labelRecordId }));
}

export function setItemPackage(
  { database }: DoseServices,
  itemId: string,
  details: PackageDetails,
): Promise<void> {
  return database.write((connection) =>
    updateItem(connection, itemId, packageDetailsSchema.parse(details)),
  );
}
