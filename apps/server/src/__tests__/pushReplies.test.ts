import {once} from 'node:events';
import {createServer} from 'node:http2';
import {pipeline} from 'node:stream';
import {generateKeyPairSync} from 'node:crypto';
import {expect, onTestFinished, test} from 'vitest';
import {ApnsGateway} from '../core/push/ApnsGateway';
import {HUGE_REPLIES} from './support/upstreams/hugeReplies';

test("a huge reply from Apple's push service is refused", async () => {
  const server = createServer().on('stream', stream => {
    stream.respond({':status': 400});
    pipeline(HUGE_REPLIES['600 MB']().body, stream, () => {});
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const gateway = new ApnsGateway({
    url: `http://127.0.0.1:${server.address().port}`,
    key: generateKeyPairSync('ec', {namedCurve: 'P-256'}).privateKey,
    keyId: 'KEY',
    teamId: 'TEAM',
    topic: 'app',
  });
  onTestFinished(() => {
    gateway.close();
    server.close();
  });
  await expect(
    gateway.send({deviceToken: 'a', alert: {collapseId: 'a'}, lifeMs: 1}),
  ).rejects.toThrow('maxBuffer');
});
