import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useProfiles } from '@/hooks/useProfiles';
import { useServices } from '@/hooks/useServices';
import {
  runSafetyCheck,
  type SafetyCheckProgress,
  type SafetyCheckRun,
} from '@/services/findings/runSafetyCheck';

interface SafetyCheckState {
  run: UseQueryResult<SafetyCheckRun>;
  progress: SafetyCheckProgress;
}

/** Starts the active profile's safety check when the caller mounts. */
export function useSafetyCheck(): SafetyCheckState {
  const services = useServices();
  const profileId = useProfiles().activeProfile.id;
  const [progress, setProgress] = useState<SafetyCheckProgress>({
    stage: 'labels',
    completedStepCount: 0,
    stepCount: 0,
  });
  const run = useQuery({
    queryKey: ['safetyCheck', profileId],
    queryFn: () => runSafetyCheck(services, profileId, setProgress),
    gcTime: 0,
  });
  return { run, progress };
}
