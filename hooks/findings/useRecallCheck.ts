import { useQuery } from '@tanstack/react-query';

import type { RecallCheck } from '@/domain/findings/recallFinding';
import type { LabelReference } from '@/domain/label';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useServices } from '@/hooks/useServices';
import { loadRecallCheck, runRecallChecks } from '@/services/findings/recallChecks';

interface RecallCheckState {
  /** The stored check while a new one runs, and the new one afterwards. */
  check: RecallCheck | undefined;
  isChecking: boolean;
  checkAgain(): void;
}

/** Runs the recall check of a cached label when the caller mounts. */
export function useRecallCheck(label: LabelReference): RecallCheckState {
  const services = useServices();
  const stored = useDatabaseQuery(['recallCheck', label.id], () =>
    loadRecallCheck(services, label.id),
  );
  const run = useQuery({
    queryKey: ['recallCheckRun', label.id],
    queryFn: async () => {
      await runRecallChecks(services, [label]);
      return loadRecallCheck(services, label.id);
    },
    gcTime: 0,
  });

  const check = run.data ?? stored.data ?? undefined;
  return {
    // An outcome that could not be stored must not leave an old "None found" standing.
    check: check && run.isError ? { ...check, failure: 'notStored' } : check,
    isChecking: run.isFetching,
    checkAgain: () => void run.refetch(),
  };
}
