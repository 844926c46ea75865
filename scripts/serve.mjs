import { once } from 'node:events';
import { createServer } from 'node:http';
import handler from 'serve-handler';

/** Serves a web export on a free loopback port, and resolves to its origin. */
export async function serve(folder) {
  const options = { public: folder, rewrites: [{ source: '**', destination: '/index.html' }] };
  const server = createServer((request, response) => handler(request, response, options));
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return `http://127.0.0.1:${server.address().port}`;
}
