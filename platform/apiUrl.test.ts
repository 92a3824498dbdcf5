import {checkedApiUrl} from './apiUrl';

test.each([
  [undefined, false, 'API_URL is not set'],
  ['', true, 'API_URL is not set'],
  ['ayar.example', false, 'not a web address'],
  ['https://', true, 'not a web address'],
  ['http://ayar.example', true, 'must start with https://'],
])('the app does not start with API_URL %p (release: %p)', (setting, release, message) => {
  expect(() => checkedApiUrl(setting, {release})).toThrow(message);
});

test('a debug build may use plain HTTP', () => {
  expect(checkedApiUrl('http://localhost:3000', {release: false})).toBe('http://localhost:3000');
});

test('a closing slash is dropped, since every path starts with one', () => {
  expect(checkedApiUrl('https://ayar.example/api/', {release: true})).toBe('https://ayar.example/api');
});
