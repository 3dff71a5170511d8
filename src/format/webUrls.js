// React Native's `URL` takes an "@" in the path for the end of credentials.
const WEB_URL_PATTERN =
  /^https?:\/\/(?:[^/?#\\]*@)?(\[[\da-f:.]+\]|[^\s/?#\\:@]+)/i;

/** True if `url` is an absolute http or https URL. */
export const isWebUrl = url => WEB_URL_PATTERN.test(url);

/** "news.example" for "https://www.news.example:8443/a"; undefined unless `isWebUrl(url)`. */
export const formatHost = url =>
  WEB_URL_PATTERN.exec(url)?.[1]
    .toLowerCase()
    .replace(/^www\./, '');
