import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { startWorld } from './world';

const world = await startWorld();
const { accessToken } = await (await world.givenSeeker()).signIn();

const post = (path, type, length = 5000) =>
  `POST /api${path} HTTP/1.1\r\nHost: test\r\nAuthorization: Bearer ${accessToken}\r\n` +
  `Content-Type: ${type}\r\nContent-Length: ${length}\r\n\r\n`;
const FORM = 'multipart/form-data; boundary=b';
const FILE_PART = '--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nabc';

test.concurrent.for([
  ['headers that never end', 'POST /api/feedback HTTP/1.1\r\nHost: te', 408],
  ['a JSON body that never ends', `${post('/feedback', 'application/json')}{"text":`, 408],
  ['an upload that stops', post('/uploads', FORM) + FILE_PART, 408],
  ['the promise of a gigabyte of JSON', post('/feedback', 'application/json', 1e9), 413],
  ['the promise of a gigabyte of upload', post('/uploads', FORM, 1e9), 413],
])('%s: the server answers and hangs up', async ([, sent, status], { expect }) => {
  const socket = connect(Number(new URL(world.directUrl).port), '127.0.0.1');
  socket.write(sent);

  expect(await text(socket)).toMatch(new RegExp(`^HTTP/1.1 ${status} `));
});

test.each(['/api/health', '/api/no-such-route', '/privacy', '/uploads/none.jpg'])(
  '%s carries a request id and the security headers',
  async (path) => {
    const { headers } = await fetch(world.directUrl + path);

    expect(Object.fromEntries(headers)).toMatchObject({
      'x-request-id': expect.stringMatching(/^[\w-]{8,}$/),
      'x-content-type-options': 'nosniff',
      'strict-transport-security': expect.stringContaining('max-age='),
      'content-security-policy': expect.stringContaining('frame-ancestors'),
    });
  },
);
