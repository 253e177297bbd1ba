import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { listenOnLoopback } from '@pg-booking/fake-api/listen';
import { afterAll, expect, test } from 'vitest';
import { gatewayCodeSender } from '../src/features/accounts/codeSender';
import { startWorld } from './world';

const gateway = { status: 200, received: {} as object };
const server = createServer((request, response) => {
  void json(request).then((body) => {
    gateway.received = body as object;
    response.writeHead(gateway.status).end();
  });
});
afterAll(() => server.close().closeAllConnections());

const world = await startWorld({
  services: { codeSender: gatewayCodeSender(await listenOnLoopback(server)) },
});
const send = (phone: string) => world.visitor.post('/auth/otp/send', { phone });

test('a failed send says why, costs no attempt and leaves the earlier code working', async () => {
  const phone = world.newPhone();
  expect((await send(phone)).body).toEqual({ resendAfter: 30 });
  const delivered = gateway.received;
  expect(delivered).toEqual({ phone, code: expect.stringMatching(/^\d{6}$/) });
  await world.advance({ seconds: 30 });

  gateway.status = 500;
  for (let tries = 0; tries < 6; tries++) {
    expect(await send(phone)).toMatchObject({
      status: 503,
      body: { message: expect.stringContaining('gateway refused') },
    });
  }

  await world.visitor.must.post('/auth/otp/verify', { ...delivered, password: 'Abc@12345' });
  gateway.status = 204;
  expect(await send(phone)).toMatchObject({ status: 200 });
});

test('with no gateway set, sending says so', async () => {
  await expect(gatewayCodeSender(undefined).send('+919000000001', '123456')).rejects.toMatchObject({
    code: 'unavailable',
    message: expect.stringContaining('no SMS gateway'),
  });
});
