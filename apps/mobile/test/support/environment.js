const { fork } = require('node:child_process');
const { once } = require('node:events');

const NativeEnvironment = require(require('jest-expo/jest-preset').testEnvironment);

function remoteControl(server, methods) {
  const waiting = new Map();
  let lastId = 0;
  server.on('message', ({ id, result, error }) =>
    error ? waiting.get(id).reject(new Error(error)) : waiting.get(id).resolve(result),
  );
  const remote =
    (method) =>
    (...args) =>
      new Promise((resolve, reject) => {
        waiting.set(++lastId, { resolve, reject });
        server.send({ id: lastId, method, args });
      });
  return Object.fromEntries(methods.map((method) => [method, remote(method)]));
}

/** Gives each test file its own fake API. It runs in a child process, away from Jest's React Native globals. */
module.exports = class FakeApiEnvironment extends NativeEnvironment {
  async setup() {
    await super.setup();
    // The store's cache timers outlive a test, and must not keep Jest waiting.
    this.global.setTimeout = (...args) => setTimeout(...args).unref();
    this.server = fork(require.resolve('./server.mjs'), {
      execArgv: ['--import', 'tsx'],
      serialization: 'advanced',
    });
    const [hello] = await Promise.race([once(this.server, 'message'), once(this.server, 'exit')]);
    if (!hello?.url) throw new Error('The fake API did not start; its error is printed above.');
    this.global.fakeApi = { url: hello.url, control: remoteControl(this.server, hello.methods) };
  }

  async teardown() {
    if (this.server?.connected) this.server.disconnect();
    await super.teardown();
  }
};
