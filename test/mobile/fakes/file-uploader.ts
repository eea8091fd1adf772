/** Jest has no XMLHttpRequest, so the same request goes to the real server through fetch. */
export function createFakeFileUploader() {
  return {
    postBytes: jest.fn(async ({ url, headers, body, signal }) => {
      const response = await fetch(url, { method: 'POST', headers, body, signal });
      return { status: response.status, body: JSON.parse(await response.text()) };
    }),
  };
}
