import { router } from 'expo-router';

import type { ScannedBarcode } from '@/domain/barcodes/parseBarcode';
import {
  getSearchHref,
  type LookupContext,
  toUnknownBarcodeContext,
} from '@/hooks/label/labelRoute';
import {
  type Capture,
  type ScanMode,
  setCapture,
  setScanMode,
  useScanStore,
} from '@/stores/scanStore';

export function startLookup(capture: Capture): void {
  setCapture(capture);
  router.push('/scan/lookup');
}

export function openSearch(): void {
  router.push(getSearchHref(toUnknownBarcodeContext(useScanStore.getState().unknownBarcode)));
}

export function replaceWithSearch(context: LookupContext): void {
  router.replace(getSearchHref(context));
}

/** With `unknownBarcode`, the product that the next photo finds can be linked to that barcode. */
export function returnToCamera(mode: ScanMode, unknownBarcode?: ScannedBarcode | null): void {
  setScanMode(mode, unknownBarcode);
  router.dismissTo('/scan');
}
