import { loadSampleFamily } from '@/dev/sampleFamily';
import { loadAdherence } from '@/services/doses/loadAdherence';
import { loadProfiles } from '@/services/profiles/profiles';
import { createTestServices } from '@/test/support/createTestServices';

test('the sample family loads offline, with most past doses taken', async () => {
  const services = await createTestServices();
  await loadSampleFamily(services);
  const profiles = await loadProfiles(services);

  expect(profiles).toHaveLength(3);
  for (const { id: profileId } of profiles) {
    const range = { from: '2027-05-08', to: '2027-06-07' };
    const { takenFraction } = await loadAdherence(services, { profileId, ...range });
    expect(takenFraction).toBeGreaterThan(0.85);
  }
});
