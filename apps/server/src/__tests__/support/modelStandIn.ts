import {once} from 'node:events';
import {createServer, type ServerResponse} from 'node:http';
import {json} from 'node:stream/consumers';

export interface ModelCall {
  path: string;
  authorization: string | undefined;
  body: {model: string; messages: {role: string; content: string}[]};
  response: ServerResponse;
  say(...pieces: string[]): void;
  finish(): void;
}

/** An OpenAI-style chat server on loopback, which replies as the test tells it to. */
export async function modelStandIn() {
  const standIn = {
    url: '',
    calls: [] as ModelCall[],
    reply: (_call: ModelCall): unknown => undefined,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
  const server = createServer(async (request, response) => {
    const event = (choice: object) =>
      response.write(
        `data: ${JSON.stringify({choices: [{index: 0, ...choice}]})}\n\n`,
      );
    response.setHeader('content-type', 'text/event-stream');
    const call = {
      path: request.url,
      authorization: request.headers.authorization,
      body: await json(request),
      response,
      say: (...pieces: string[]) =>
        pieces.forEach(content =>
          event({delta: {content}, finish_reason: null}),
        ),
      finish() {
        event({delta: {}, finish_reason: 'stop'});
        response.end('data: [DONE]\n\n');
      },
    };
    standIn.calls.push(call);
    standIn.reply(call);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  standIn.url = `http://127.0.0.1:${server.address().port}`;
  return standIn;
}
