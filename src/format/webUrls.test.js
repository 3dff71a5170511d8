import { formatHost, isWebUrl } from './webUrls';

test.each([
  ['https://www.news.example/a', 'news.example'],
  ['HTTP://News.Example:8080?page=1', 'news.example'],
  ['https://news.example/@author/story', 'news.example'],
  ['https://news.example@other.example/', 'other.example'],
  ['https://news.example\\@other.example/', 'news.example'],
  ['https://[2001:db8::1]:8443/', '[2001:db8::1]'],
])('formatHost(%s) is %s', (url, expectedHost) => {
  expect(formatHost(url)).toBe(expectedHost);
});

test.each([
  'file:///a.html',
  'data:text/html,https://news.example',
  'intent://news.example',
  '//news.example',
  'https:///a',
  '',
  undefined,
])('isWebUrl rejects %s', url => {
  expect(isWebUrl(url)).toBe(false);
});
