import { startFakeApi } from '@pg-booking/fake-api';

const { control, url, close } = await startFakeApi();

process.on('message', ({ id, method, args }) =>
  control[method](...args).then(
    (result) => process.send({ id, result }),
    (error) => process.send({ id, error: String(error.stack) }),
  ),
);
process.on('disconnect', () => close().finally(() => process.exit()));
process.send({ url, methods: Object.keys(control) });
