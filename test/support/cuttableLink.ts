import getPort from 'get-port';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/** Another address for a database. To its clients, cutting it looks like the database stopping. */
export async function cuttableLinkTo(databaseUrl) {
  const target = new URL(databaseUrl);
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${await getPort({ host: '127.0.0.1' })}`;

  const sockets = [];
  const link = createServer((client) => {
    const database = connect(target.port || 5432, target.hostname);
    sockets.push(client, database);
    pipeline(client, database, client, () => {});
  });

  const mend = () => once(link.listen(url.port, url.hostname), 'listening');
  function cut() {
    link.close();
    for (const socket of sockets.splice(0)) socket.destroy();
  }

  await mend();
  return { url: url.href, cut, mend };
}
