const { fork } = require('node:child_process');

const NativeEnvironment = require(require('jest-expo/jest-preset').testEnvironment);

/** Runs the fake API away from Jest's React Native globals. Returns the way to call it. */
function startServerProcess() {
  const server = fork(require.resolve('./server.mjs'), {
    execArgv: ['--import', 'tsx'],
    serialization: 'advanced',
  });
  const waiting = new Map();
  let lastId = 0;
  server.unref();
  server.on('message', ({ id, result, error }) => {
    const { resolve, reject } = waiting.get(id);
    waiting.delete(id);
    // An idle server must not keep Jest from ending.
    if (waiting.size === 0) server.channel.unref();
    return error ? reject(new Error(error)) : resolve(result);
  });
  server.on('exit', () =>
    waiting.forEach(({ reject }) => reject(new Error('The fake API stopped; its error is printed above.'))),
  );
  return (method, ...args) =>
    new Promise((resolve, reject) => {
      waiting.set(++lastId, { resolve, reject });
      server.channel.ref();
      server.send({ id: lastId, method, args });
    });
}

// Loading the API takes seconds, so a worker does it once for all its files.
let callServer;

/** Gives each test file a fake API with an empty database. */
module.exports = class FakeApiEnvironment extends NativeEnvironment {
  async setup() {
    await super.setup();
    // The store's and Sentry's timers outlive a test, and must not keep Jest waiting.
    this.global.setTimeout = (...args) => setTimeout(...args).unref();
    this.global.setInterval = (...args) => setInterval(...args).unref();
    callServer ??= startServerProcess();
    const { url, methods } = await callServer('start');
    const control = Object.fromEntries(methods.map((method) => [method, callServer.bind(null, method)]));
    this.global.fakeApi = { url, control };
  }

  async teardown() {
    await callServer('stop');
    await super.teardown();
  }
};
