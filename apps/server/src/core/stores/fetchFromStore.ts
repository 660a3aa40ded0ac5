import {getStreamAsBuffer} from 'get-stream';

/** Unpacked. A store's replies are a few kilobytes. */
const MAX_REPLY_BYTES = 256 * 1024;

/** `fetch` for the stores' libraries, which would read a reply of any size. */
export const fetchFromStore: typeof fetch = async (url, init) => {
  const reply = await fetch(url, init);
  return reply.body
    ? new Response(
        await getStreamAsBuffer(reply.body, {maxBuffer: MAX_REPLY_BYTES}).catch(
          error => {
            // Its own error carries all that was read, and would put that in the log.
            throw new Error(
              `The store's reply cannot be read: ${error.message}`,
            );
          },
        ),
        reply,
      )
    : reply;
};
