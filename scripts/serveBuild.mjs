// Serves the production browser build on this machine only.
import { createServer } from 'node:http';
import handler from 'serve-handler';

const port = Number(process.env.PORT ?? 4173);

createServer((request, response) =>
  handler(request, response, { public: 'dist', rewrites: [{ source: '**', destination: '/index.html' }] }),
).listen(port, '127.0.0.1', () => console.log(`Serving dist/ at http://127.0.0.1:${port}`));
