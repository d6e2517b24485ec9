import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { formatGtin } from '@/domain/barcodes/gtin';
import type { Product } from '@/domain/labels/productIdentity';
import { useAction } from '@/hooks/useAction';
import { linkBarcode, unlinkBarcode } from '@/services/identification/linkedBarcodes';
import { showToast } from '@/stores/overlayStore';

interface BarcodeLinkNoticeProps {
  gtin: string;
  product: Product;
  isLinked: boolean;
}

/** A barcode is remembered only when the user confirms it here. */
export function BarcodeLinkNotice({ gtin, product, isLinked }: BarcodeLinkNoticeProps) {
  const link = useAction((services) => linkBarcode(services, gtin, product));
  const unlink = useAction(async (services) => {
    await unlinkBarcode(services, gtin);
    showToast('Barcode unlinked');
  });

  if (isLinked) {
    return (
      <Notice
        tone="info"
        icon="barcode-outline"
        title="You linked this barcode"
        message={`On this phone, ${formatGtin(gtin)} opens this label.`}
      >
        <Button
          label="Unlink barcode"
          variant="outline"
          size="small"
          isLoading={unlink.isRunning}
          onPress={unlink.run}
        />
      </Notice>
    );
  }
  return (
    <Notice
      tone="info"
      icon="barcode-outline"
      title="Is this the package you scanned?"
      message={`If the name, strength and maker are the same, barcode ${formatGtin(gtin)} can open this label next time.`}
    >
      <Button
        label="Yes, link the barcode"
        variant="outline"
        size="small"
        isLoading={link.isRunning}
        onPress={link.run}
      />
    </Notice>
  );
}
