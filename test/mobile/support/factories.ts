async function callFactory(name, args) {
  const response = await globalThis.nodeNetworkGlobals.fetch(
    `${process.env.TEST_FACTORY_URL}/${name}`,
    {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(args),
    },
  );
  const body = JSON.parse(await response.text());
  if (!response.ok) throw new Error(`Factory ${name} failed: ${body.message}`);
  return body.result;
}

/** `factories.createShift(…)` runs that function of test/factories in the server's process. */
export const factories = new Proxy(
  {},
  {
    get:
      (_target, name) =>
      (...args) =>
        callFactory(name, args),
  },
);
