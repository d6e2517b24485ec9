import type { Candidate } from '@/domain/label';
import { getNextOffset, searchByName } from '@/services/identification/searchByName';
import { createIdentification } from '@/test/support/createIdentification';
import { createLabel } from '@/test/support/createLabel';
import { createTestServices } from '@/test/support/createTestServices';

const createPage = (rowCount: number, total: number) =>
  createIdentification({ candidates: Array<Candidate>(rowCount), total });

test('a match becomes a list of one', async () => {
  const services = await createTestServices();
  services.server.setHandler('POST /v1/identifications/name', () => ({
    body: createIdentification({ status: 'match', label: createLabel() }),
  }));
  const { candidates } = await searchByName(services, { query: 'sample allergy relief' });
  expect(candidates).toMatchObject([{ id: 'label-1', maker: 'Sample Labs', strength: '10 mg' }]);
});

test.each([
  ['continues after the loaded rows', [createPage(20, 45), createPage(20, 45)], 40],
  ['ends at the total', [createPage(20, 25), createPage(5, 25)], undefined],
  ['ends at an empty page', [createPage(20, 45), createPage(0, 45)], undefined],
])('paging %s', (_description, pages, expectedOffset) => {
  expect(getNextOffset(pages)).toBe(expectedOffset);
});
