import http from 'node:http';

const renderArticle = ({
  source,
  headline,
  publishedAt,
  rationale,
}) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${headline}</title>
<style>
  body { margin: 0 auto; padding: 20px; max-width: 40em; font: 17px/1.6 Georgia, serif; color: #222; background: #fff; }
  header { border-bottom: 2px solid; font: 700 14px/2.4 sans-serif; letter-spacing: 0.1em; text-transform: uppercase; }
  h1 { font-size: 27px; line-height: 1.2; margin-bottom: 8px; }
  small { font: 13px sans-serif; color: #666; }
</style>
<header>${source}</header>
<h1>${headline}</h1>
<small>${new Date(publishedAt).toLocaleDateString('en-GB', { dateStyle: 'long' })}</small>
<p><strong>${rationale}</strong></p>
<p>Traders said that the latest figures were the main talking point of the session, although most want to see
another week of data before they change their positions.</p>
<p>Processors are largely covered for the next few weeks. Attention is turning to the following quarter, for
which little business has been done so far.</p>
<small>${source} is a fictional publication. This article is generated sample data.</small>
</html>`;

/** Serves a page at the `url` of each sample news item. */
export const createArticleServer = ({ weeks }) => {
  const itemsByPath = new Map(
    weeks
      .flatMap(week => week.news)
      .map(item => [new URL(item.url).pathname, item]),
  );
  return http.createServer((request, response) => {
    const item = itemsByPath.get(request.url);
    response.writeHead(item ? 200 : 404, {
      'content-type': 'text/html; charset=utf-8',
    });
    response.end(item ? renderArticle(item) : 'Article not found');
  });
};
