import { loadSampleFamily } from '@/dev/sampleFamily';
import { loadAdherence } from '@/services/doses/loadHistory';
import { loadProfiles } from '@/services/profiles/profiles';
import { createTestServices } from '@/test/support/createTestServices';

test('the sample family loads offline, with most past doses taken', async () => {
  const services = await createTestServices();
  await loadSampleFamily(services);
  const profiles = await loadProfiles(services);

  expect(profiles).toHaveLength(3);
  for (const { id: profileId } of profiles) {
    expect((await loadAdherence(services, { profileId })).overall.share).toBeGreaterThan(0.85);
  }
});
