import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { connect, createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { TLSSocket } from 'node:tls';
import { POSTGRES_URL } from '../../../test/postgres';
import { Config } from '../../config/config';
import { createDataSource } from './data-source';

/** Stands before PostgreSQL, and ends TLS with a certificate for `localhost` that signs itself. */
async function privateTlsTo(target: URL, folder: string) {
  const request = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=localhost -keyout key.pem -out ca.pem';
  execFileSync('openssl', request.split(' '), { cwd: folder, stdio: 'ignore' });
  const [key, cert] = ['key.pem', 'ca.pem'].map((name) => readFileSync(join(folder, name)));
  const proxy = createServer((plain) =>
    plain.once('data', () => {
      plain.write('S');
      const outer = connect(Number(target.port), target.hostname).on('error', () => undefined);
      const inner = new TLSSocket(plain, { isServer: true, key, cert }).on('error', () => undefined);
      inner
        .on('close', () => outer.destroy())
        .pipe(outer)
        .pipe(inner);
    }),
  ).listen(0, '127.0.0.1');
  await once(proxy, 'listening');
  return proxy;
}

(POSTGRES_URL ? test : test.skip)(
  'sslmode=require verifies the certificate, and sslrootcert names a private authority',
  async () => {
    const folder = mkdtempSync(join(tmpdir(), 'cantera-tls-'));
    const url = new URL(POSTGRES_URL as string);
    const proxy = await privateTlsTo(new URL(url), folder);
    url.host = `localhost:${(proxy.address() as AddressInfo).port}`;
    const open = (query: string) =>
      createDataSource(new Config({ DATABASE_URL: `${url.href}?${query}`, JWT_SECRET: folder })).initialize();
    try {
      await expect(open('sslmode=require')).rejects.toThrow(/self.signed certificate/);
      const source = await open(`sslmode=verify-full&sslrootcert=${join(folder, 'ca.pem')}`);
      expect(await source.query('SELECT 1 AS done')).toEqual([{ done: 1 }]);
      await source.destroy();
    } finally {
      proxy.close();
      rmSync(folder, { recursive: true });
    }
  },
);
