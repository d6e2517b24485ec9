import { parseServerUrl } from '@/startup/parseServerUrl';

test('an HTTPS address is accepted', () => {
  expect(parseServerUrl('https://doseleaf.example')).toBe('https://doseleaf.example');
});

test.each([undefined, '', 'http://doseleaf.example'])('the address %j is refused', (value) => {
  expect(() => parseServerUrl(value)).toThrow('EXPO_PUBLIC_SERVER_URL');
});
