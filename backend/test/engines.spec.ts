import { execSync } from 'node:child_process';
import { join } from 'node:path';
import { engines } from '../../package.json';

const ROOT = join(__dirname, '../..');

/** The packages that refuse this version of Node.js. An optional one is simply left out. */
function refusing(version: string): string[] {
  const selector = `:attr(engines, [node]):not(:semver(${version}, :attr(engines, [node]))):not(.optional)`;
  const found = execSync(`npm query --package-lock-only "${selector}"`, { cwd: ROOT, maxBuffer: 2 ** 26 });
  return JSON.parse(found.toString()).map(({ name }: { name: string }) => name);
}

test.each(engines.node.match(/\d+\.\d+\.\d+/g))(
  'every package accepts Node.js %s, which engines allows',
  (version) => {
    expect(refusing(version)).toEqual([]);
  },
);

test('the check finds those that refuse an older version', () => {
  expect(refusing('20.19.0')).toContain('react-native');
});
