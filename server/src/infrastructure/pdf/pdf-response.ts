import type { FastifyReply } from 'fastify';

/** Sets the headers of a PDF download, and returns the body for the route handler to return. */
export function toPdfResponse(reply: FastifyReply, bytes: Uint8Array): Buffer {
  reply.headers({ 'content-type': 'application/pdf', 'content-disposition': 'attachment' });
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}
