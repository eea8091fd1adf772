const { fork } = require('node:child_process');
const path = require('node:path');

module.exports = async function startServer() {
  const serverProcess = fork(path.join(__dirname, 'server-process.ts'), {
    execArgv: ['--import', 'tsx'],
  });
  globalThis.serverProcess = serverProcess;
  const urls = await new Promise((resolve, reject) => {
    serverProcess.once('message', resolve);
    serverProcess.once('exit', (exitCode) =>
      reject(new Error(`The test server exited with code ${exitCode}`)),
    );
  });
  process.env.TEST_API_URL = urls.apiUrl;
  process.env.TEST_FACTORY_URL = urls.factoryUrl;
};
