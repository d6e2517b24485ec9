import type { BarcodeScanningResult } from 'expo-camera';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useEffect, useRef, useState } from 'react';

import { type BarcodeProblem, parseBarcode } from '@/domain/barcodes/parseBarcode';
import { useScanStore } from '@/stores/scanStore';

import { startLookup } from './scanNavigation';

/** After coming back from a lookup, the user needs time to move the same package out of view. */
const RESCAN_DELAY_MS = 2500;
const PROBLEM_DURATION_MS = 8000;

interface BarcodeScanner {
  /** Why the barcode in view cannot be looked up. Scanning goes on meanwhile. */
  problem: BarcodeProblem | null;
  handleBarcode(result: BarcodeScanningResult): void;
}

/** The camera reports a barcode on every frame. This starts at most one lookup per mount. */
export function useBarcodeScanner(): BarcodeScanner {
  const [problem, setProblem] = useState<BarcodeProblem | null>(null);
  const hasStartedLookup = useRef(false);
  const ignoredGtin = useRef<string>(undefined);

  useEffect(() => {
    const { capture } = useScanStore.getState();
    ignoredGtin.current = capture?.kind === 'barcode' ? capture.barcode.gtin : undefined;
    const timer = setTimeout(() => (ignoredGtin.current = undefined), RESCAN_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    if (!problem) return;
    const timer = setTimeout(() => setProblem(null), PROBLEM_DURATION_MS);
    return () => clearTimeout(timer);
  }, [problem]);

  function handleBarcode({ type, raw, data }: BarcodeScanningResult): void {
    if (hasStartedLookup.current) return;
    // On Android only `raw` keeps the separators of a GS1 DataMatrix.
    const reading = parseBarcode(type, raw ?? data);
    if ('problem' in reading) return setProblem(reading.problem);
    if (reading.barcode.gtin === ignoredGtin.current) return;
    hasStartedLookup.current = true;
    void notificationAsync(NotificationFeedbackType.Success);
    startLookup({ kind: 'barcode', barcode: reading.barcode });
  }

  return { problem, handleBarcode };
}
