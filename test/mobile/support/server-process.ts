// The real server for the phone tests, with an endpoint that calls the functions in test/factories.
import { readdirSync } from 'node:fs';
import { fastify } from 'fastify';
import { fakeNoteScorer } from '../../support/fake-note-scorer';
import { getTestServer, startTestServer, stopTestServer } from '../../support/test-server';

const FACTORIES_URL = new URL('../../factories/', import.meta.url);

const factoryFiles = await Promise.all(
  readdirSync(FACTORIES_URL).map((fileName) => import(new URL(fileName, FACTORIES_URL).href)),
);
const factories = Object.assign({}, ...factoryFiles);

await startTestServer(undefined, { runsJobs: true, overrides: { noteScorer: fakeNoteScorer } });
const factoryServer = fastify().post('/:name', async ({ params, body }) => ({
  result: await factories[params.name](...body),
}));

process.send({
  apiUrl: getTestServer().url,
  factoryUrl: await factoryServer.listen({ host: '127.0.0.1', port: 0 }),
});
process.once('disconnect', async () => {
  await stopTestServer();
  process.exit(0);
});
