import type { IconName } from '@/components/ui/Icon';
import type { UnidentifiedReason } from '@/services/identification/outcome';

interface Tip {
  icon: IconName;
  title: string;
}

const LIGHT_TIP: Tip = { icon: 'sunny-outline', title: 'Use bright, even light' };
const FRAME_TIP: Tip = { icon: 'scan-outline', title: 'Fill the frame with the name' };
const STILL_TIP: Tip = { icon: 'hand-left-outline', title: 'Hold still for a moment' };
const FRONT_TIP: Tip = { icon: 'cube-outline', title: 'Show the front of the package' };
const NDC_TIP: Tip = { icon: 'keypad-outline', title: 'Include the NDC number, if there is one' };

export const UNIDENTIFIED_WORDING: Record<UnidentifiedReason, { cause: string; tips: Tip[] }> = {
  blurry: {
    cause: 'The photo was too blurry to read, and we don’t guess about medicines.',
    tips: [LIGHT_TIP, FRAME_TIP, STILL_TIP],
  },
  noText: {
    cause: 'We found no words in the photo.',
    tips: [FRONT_TIP, FRAME_TIP, LIGHT_TIP],
  },
  noProductName: {
    cause: 'We could read the photo, but found no product name in it.',
    tips: [FRONT_TIP, FRAME_TIP, NDC_TIP],
  },
  noNameMatch: {
    cause: 'No official U.S. label has the name that we read in the photo.',
    tips: [
      FRAME_TIP,
      NDC_TIP,
      { icon: 'flask-outline', title: 'Try typing the active ingredient' },
    ],
  },
  severalProducts: {
    cause: 'The photo seems to show more than one product.',
    tips: [{ icon: 'cube-outline', title: 'Photograph one at a time' }, FRAME_TIP],
  },
  unknownBarcode: {
    cause: 'That’s common: many products have no barcode in the official records.',
    tips: [
      { icon: 'camera-outline', title: 'Photograph the label, or type the name' },
      { icon: 'link', title: 'Confirm the product, and this barcode will work next time' },
    ],
  },
};
