import { expect, test } from 'vitest';
import { startWorld } from './world';

const world = await startWorld();

test('feedback reaches that PG’s owner only, who is notified and can mark it read', async () => {
  const { pg, owner } = await world.givenLivePg();
  const seeker = await world.givenSeeker();

  await seeker.must.post('/feedback', { target: 'owner', pgId: pg.id, text: ' The geyser is slow. ' });
  await seeker.must.post('/feedback', { target: 'support', pgId: pg.id, text: 'For support only.' });

  expect((await owner.must.get('/owner/feedback')).items).toMatchObject([
    { text: 'The geyser is slow.', senderName: 'Asha', pgName: 'Lakeview PG' },
  ]);
  expect((await (await world.givenOwner()).must.get('/owner/feedback')).items).toEqual([]);

  const inbox = await owner.must.get('/notifications', { limit: 1 });
  expect(inbox.items).toMatchObject([{ kind: 'feedback', readAt: null }]);
  const [{ id }] = inbox.items as [{ id: string }];
  expect(await seeker.post(`/notifications/${id}/read`)).toMatchObject({ status: 404 });
  expect(await owner.must.post(`/notifications/${id}/read`)).toMatchObject({ readAt: expect.any(String) });
  await owner.must.post('/notifications/read', { upToId: id });
  expect(await owner.must.get('/notifications')).toMatchObject({ unreadCount: 0 });
});

test('the operator reads support’s feedback, closes it and opens it again', async () => {
  const [seeker, operator] = [await world.givenSeeker(), await world.givenOperator()];
  const { id } = await seeker.must.post('/feedback', { target: 'support', text: 'Please add Shimla.' });
  const listed = async (state: string) => (await operator.must.get('/admin/feedback', { state })).items;
  const message = expect.objectContaining({ id, senderPhone: seeker.phone });

  expect(await seeker.get('/admin/feedback')).toMatchObject({ status: 403 });
  await operator.must.post(`/admin/feedback/${id}/close`);
  expect(await listed('closed')).toEqual([message]);
  await operator.must.post(`/admin/feedback/${id}/reopen`);
  expect(await listed('open')).toContainEqual(message);
});

test.each([
  { name: '1,000 emoji', body: { text: '😀'.repeat(1000) }, status: 201 },
  { name: '1,001 emoji', body: { text: '😀'.repeat(1001) }, status: 422 },
  { name: 'only spaces', body: { text: '  ' }, status: 422 },
  { name: 'an owner but no PG', body: { target: 'owner' }, status: 422 },
  { name: 'an unknown PG', body: { target: 'owner', pgId: crypto.randomUUID() }, status: 404 },
])('feedback with $name answers $status', async ({ body, status }) => {
  const seeker = await world.givenSeeker();
  expect(await seeker.post('/feedback', { target: 'support', text: 'Hello', ...body })).toMatchObject({
    status,
  });
});
