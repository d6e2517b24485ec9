import { ApiError } from '@/services/apiClient';
import { refreshLabel } from '@/services/labels/loadLabel';
import type { Services } from '@/services/services';

import { loadCabinetRecords } from './cabinetFindings';
import { runRecallChecks } from './recallChecks';

/** Labels per round of requests. It is under the API's limit for one recall check. */
const BATCH_SIZE = 20;

export interface SafetyCheckProgress {
  stage: 'labels' | 'recalls';
  completedStepCount: number;
  stepCount: number;
}

export interface SafetyCheckRun {
  finishedAt: Date;
  /** Labels that could not be refreshed. Their cached copies were compared instead. */
  staleLabelIds: string[];
}

/** Refreshes each label in a profile's Cabinet, then checks it for recalls. */
export async function runSafetyCheck(
  services: Services,
  profileId: string,
  onProgress: (progress: SafetyCheckProgress) => void,
): Promise<SafetyCheckRun> {
  const labels = [...(await loadCabinetRecords(services, profileId)).labels.values()];
  const staleLabelIds: string[] = [];
  let completedStepCount = 0;
  const reportSteps = (stage: SafetyCheckProgress['stage'], count: number) => {
    completedStepCount += count;
    onProgress({ stage, completedStepCount, stepCount: 2 * labels.length });
  };

  for (let start = 0; start < labels.length; start += BATCH_SIZE) {
    const batch = labels.slice(start, start + BATCH_SIZE);
    reportSteps('labels', 0);
    await Promise.all(
      batch.map(async (label) => {
        try {
          await refreshLabel(services, label);
        } catch (error) {
          if (!(error instanceof ApiError)) throw error;
          staleLabelIds.push(label.id);
        }
        reportSteps('labels', 1);
      }),
    );
    reportSteps('recalls', 0);
    await runRecallChecks(services, batch);
    reportSteps('recalls', batch.length);
  }
  return { finishedAt: services.clock.getNow(), staleLabelIds };
}
