import type {FastifyReply} from 'fastify';

/** Has a browser save the reply as a file of this name. */
export function asAttachment(
  reply: FastifyReply,
  fileName: string,
  mimeType: string,
) {
  reply
    .type(mimeType)
    .header(
      'content-disposition',
      `attachment; filename*=UTF-8''${encodeURIComponent(fileName)}`,
    );
}
