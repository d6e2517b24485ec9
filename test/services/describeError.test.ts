import { identifyName } from '@/services/api';
import { describeError } from '@/services/describeError';
import { createFakeApi } from '@/test/support/fakeApi';

async function describeResponse(response: object) {
  const { api, server } = createFakeApi();
  server.setHandler('POST /v1/identifications/name', () => response);
  return identifyName({ client: api, body: { query: 'aspirin' }, throwOnError: true }).catch(
    describeError,
  );
}

test.each([
  { status: 429, code: 'rateLimited', seconds: '20', message: 'Try again in 20 seconds.' },
  { status: 503, code: 'serverBusy', seconds: '90', message: 'Try again in 2 minutes.' },
])(
  'status $status with Retry-After says how long to wait',
  async ({ status, code, seconds, message }) => {
    const response = { status, body: { code }, headers: { 'retry-after': seconds } };
    expect(await describeResponse(response)).toMatchObject({ message });
  },
);

test('a captive portal’s page reads as no connection', async () => {
  expect(await describeResponse({ body: '<html></html>' })).toMatchObject({
    title: 'Needs a connection',
  });
});

test('a gateway’s error page reads as a problem with the service', async () => {
  expect(await describeResponse({ status: 502, body: '<html></html>' })).toMatchObject({
    title: 'Doseleaf’s service had a problem',
  });
});
