import { createServer, type Server } from 'node:http';

import createStaticHandler from 'sirv';

/** Serves the output of `npm run build:preview` on a free loopback port. */
export async function startPreviewServer(): Promise<{ url: string; server: Server }> {
  const server = createServer(createStaticHandler('dev/build', { single: true, dotfiles: true }));
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  const address = server.address();
  if (address === null || typeof address === 'string')
    throw new Error(`Unexpected server address ${address}`);
  return { url: `http://127.0.0.1:${address.port}`, server };
}
