import { toTelephoneUrl } from '@/domain/aura/emergencyNumbers';
import { DescribedError } from '@/services/describeError';
import type { Services } from '@/services/services';

/** Opens the dialer. A tablet may have none. */
export async function callNumber({ links }: Services, number: string): Promise<void> {
  try {
    await links.openUrl(toTelephoneUrl(number));
  } catch {
    throw new DescribedError({
      title: 'The call didn’t start',
      message: `Dial ${number} on a phone.`,
    });
  }
}
