import { fastify } from 'fastify';

export const MOCK_MODEL_SCORE = 88;

/** A loopback server with OpenAI's chat completions route. `noteTexts` collects what it was sent. */
export async function startModelServerMock() {
  const noteTexts = [];
  let resumption = Promise.resolve();

  const app = fastify({ forceCloseConnections: true });
  app.post('/chat/completions', async ({ body }) => {
    noteTexts.push(body.messages.at(-1).content);
    await resumption;
    const content = JSON.stringify({ score: MOCK_MODEL_SCORE, findings: [] });
    return { choices: [{ message: { content } }] };
  });

  return {
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    noteTexts,
    /** Delays every reply until the returned function is called. */
    pauseReplies() {
      let resumeReplies;
      resumption = new Promise((resolve) => {
        resumeReplies = resolve;
      });
      return resumeReplies;
    },
    close: () => app.close(),
  };
}
