import { startFakeApi } from '@pg-booking/fake-api';

let api;

const lifecycle = {
  async start() {
    api = await startFakeApi({ isOneOfMany: true });
    return { url: api.url, methods: Object.keys(api.control) };
  },
  stop: () => api.close(),
};

process.on('message', ({ id, method, args }) =>
  (lifecycle[method] ?? api.control[method])(...args).then(
    (result) => process.send({ id, result }),
    (error) => process.send({ id, error: String(error.stack) }),
  ),
);
process.on('disconnect', () => process.exit());
