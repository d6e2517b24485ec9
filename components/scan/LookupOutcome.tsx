import { Redirect } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ErrorState } from '@/components/ui/StateView';
import { goBack } from '@/hooks/goBack';
import { getLabelHref, toPackageContext, toUnknownBarcodeContext } from '@/hooks/label/labelRoute';
import { useLookup } from '@/hooks/scan/useLookup';
import type { Capture } from '@/stores/scanStore';

import { LookupProgress } from './LookupProgress';
import { NotSureView } from './NotSureView';
import { ScanCandidates } from './ScanCandidates';

export function LookupOutcome({ capture }: { capture: Capture }) {
  const { query, isUploading } = useLookup(capture);
  if (query.isPending || query.isFetching) {
    return <LookupProgress capture={capture} isUploading={isUploading} />;
  }
  if (query.isError) {
    return (
      <Screen title="Scan">
        <ErrorState error={query.error} onRetry={query.refetch}>
          <Button label="Back to Scan" variant="outline" onPress={goBack} />
        </ErrorState>
      </Screen>
    );
  }

  const outcome = query.data;
  const barcode = capture.kind === 'barcode' ? capture.barcode : capture.unknownBarcode;
  const context =
    capture.kind === 'barcode'
      ? toPackageContext(capture.barcode)
      : toUnknownBarcodeContext(barcode);
  switch (outcome.status) {
    case 'match':
      return <Redirect href={getLabelHref(outcome.product, 'match', context)} />;
    case 'linked':
      return (
        <Redirect
          href={getLabelHref(outcome.product, 'choice', toUnknownBarcodeContext(barcode))}
        />
      );
    case 'candidates':
      return (
        <ScanCandidates
          kind={capture.kind}
          identification={outcome.identification}
          context={context}
          onRetry={query.refetch}
        />
      );
    case 'unidentified':
      return <NotSureView reason={outcome.reason} unknownBarcode={barcode} />;
  }
}
