import getStream from 'get-stream';

/** In characters, unpacked. A store's replies are a few kilobytes of JSON. */
const MAX_REPLY_LENGTH = 256 * 1024;

/** `fetch` for the stores' libraries, which would read a reply of any size. */
export const fetchFromStore: typeof fetch = async (url, init) => {
  const reply = await fetch(url, init);
  return reply.body
    ? new Response(
        await getStream(reply.body, {maxBuffer: MAX_REPLY_LENGTH}).catch(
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
