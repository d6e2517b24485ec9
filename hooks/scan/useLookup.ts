import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import { lookUpBarcode } from '@/services/identification/lookUpBarcode';
import { lookUpPhoto } from '@/services/identification/lookUpPhoto';
import type { ScanOutcome } from '@/services/identification/outcome';
import type { Capture } from '@/stores/scanStore';

interface Lookup {
  query: UseQueryResult<ScanOutcome>;
  isUploading: boolean;
}

/** Looks `capture` up once. Unmounting aborts the request. */
export function useLookup(capture: Capture): Lookup {
  const services = useServices();
  const lookupId = useId();
  const [isUploaded, setIsUploaded] = useState(false);
  const query = useQuery({
    queryKey: ['lookup', lookupId],
    queryFn: ({ signal }) => {
      if (capture.kind === 'barcode') return lookUpBarcode(services, capture.barcode, signal);
      setIsUploaded(false);
      return lookUpPhoto(services, capture.uri, { signal, onUploaded: () => setIsUploaded(true) });
    },
    staleTime: Infinity,
    gcTime: 0,
  });
  return { query, isUploading: capture.kind === 'photo' && !isUploaded };
}
