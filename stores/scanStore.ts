import { create } from 'zustand';

import type { ScannedBarcode } from '@/domain/barcodes/parseBarcode';

export type ScanMode = 'barcode' | 'label';

export type Capture =
  | { kind: 'barcode'; barcode: ScannedBarcode }
  | { kind: 'photo'; uri: string; unknownBarcode: ScannedBarcode | null };

interface ScanState {
  mode: ScanMode;
  /** The barcode that the next photo is meant to identify. It lasts only while Scan is open. */
  unknownBarcode: ScannedBarcode | null;
  /** What the lookup screen works on. */
  capture: Capture | null;
}

export const useScanStore = create<ScanState>(() => ({
  mode: 'barcode',
  unknownBarcode: null,
  capture: null,
}));

export function setScanMode(mode: ScanMode, unknownBarcode: ScannedBarcode | null = null): void {
  useScanStore.setState({ mode, unknownBarcode });
}

export function clearUnknownBarcode(): void {
  useScanStore.setState({ unknownBarcode: null });
}

export function setCapture(capture: Capture): void {
  useScanStore.setState({ capture });
}
