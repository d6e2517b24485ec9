import { selectActiveItems } from '@/db/itemRepository';
import { selectItemLabels } from '@/db/labelRepository';
import { selectAllergies } from '@/db/profileRepository';
import { selectRecallChecks } from '@/db/recallCheckRepository';
import {
  type CabinetRecords,
  getCabinetFindings,
  type ItemFindings,
} from '@/domain/findings/itemFindings';
import { toWallClock } from '@/domain/wallClock';
import type { Services } from '@/services/services';

export function loadCabinetRecords(
  { database }: Services,
  profileId: string,
): Promise<CabinetRecords> {
  return database.read(async (connection) => {
    const items = await selectActiveItems(connection, profileId);
    const labels = await selectItemLabels(connection, items);
    return {
      items,
      allergyNames: (await selectAllergies(connection, profileId)).map(({ name }) => name),
      labels,
      recallChecks: await selectRecallChecks(connection, [...labels.keys()]),
    };
  });
}

/** Works offline, from the cached labels and the stored recall checks. */
export async function loadCabinetFindings(
  services: Services,
  profileId: string,
): Promise<ItemFindings[]> {
  const { clock } = services;
  const today = toWallClock(clock.getNow(), clock.getTimeZone()).date;
  return getCabinetFindings(await loadCabinetRecords(services, profileId), today);
}
