import { createProductionEnvironment, runOperatorCommand } from '../../dev/production-process';
import { startPushGatewayMock } from '../../dev/push-gateway-mock';
import { getTestServer } from '../support/test-server';

/** Runs a built operator command on the test server's database, inbox and file directory. */
export async function runCommand(args, settings = {}) {
  const { databaseName, inbox } = getTestServer();
  const pushGateway = await startPushGatewayMock();
  const environment = createProductionEnvironment(databaseName, {
    smtpUrl: inbox.url,
    pushGatewayUrl: pushGateway.url,
  });
  try {
    return await runOperatorCommand({ ...environment, ...settings }, args);
  } finally {
    await pushGateway.close();
  }
}
