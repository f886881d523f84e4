// Serves the fake API over HTTP, for work on the app without Python or PostgreSQL.
import { createServer, type IncomingMessage } from 'node:http';
import { buffer, json } from 'node:stream/consumers';
import { createFakeApi } from './fakeApi';

const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Methods': '*',
  'Access-Control-Allow-Headers': '*',
};

const readFields = async (request: IncomingMessage) => {
  const contentType = request.headers['content-type'] ?? '';
  if (contentType.startsWith('multipart/')) {
    const body = new Response(await buffer(request), {
      headers: { 'Content-Type': contentType },
    });
    // React Native's types hide the iterator of Node's FormData.
    const formData: unknown = await body.formData();
    return Object.fromEntries(formData as Iterable<[string, unknown]>);
  }
  return contentType.includes('json')
    ? ((await json(request)) as Record<string, unknown>)
    : {};
};

const handleRequest = createFakeApi();
const port = Number(process.env.API_PORT ?? 8000);

createServer(async (request, response) => {
  if (request.method === 'OPTIONS') {
    response.writeHead(204, CORS_HEADERS).end();
    return;
  }
  const url = new URL(request.url!, 'http://127.0.0.1');
  const { status, body } = handleRequest({
    method: request.method!,
    path: url.pathname,
    query: Object.fromEntries(url.searchParams),
    fields: await readFields(request).catch(() => ({})),
  });
  response
    .writeHead(status, { ...CORS_HEADERS, 'Content-Type': 'application/json' })
    .end(JSON.stringify(body));
}).listen(port, '127.0.0.1', () =>
  console.log(`Fake API: http://127.0.0.1:${port}`),
);
