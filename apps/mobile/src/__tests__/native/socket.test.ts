import {z} from 'zod';
import {beginSession, currentToken} from '@core/session';
import {openSocket} from '@core/socket';

let lines: FakeLine[];

/** The system's WebSocket, worked by hand. */
class FakeLine extends EventTarget {
  readyState = 0;
  sent = [];
  constructor(public url: string) {
    super();
    lines.push(this);
  }
  send(text: string) {
    this.sent.push(text);
  }
  close() {
    this.readyState = 3;
  }
  emit(type: string, fields = {}) {
    this.readyState = type === 'close' ? 3 : 1;
    this.dispatchEvent(Object.assign(new Event(type), fields));
  }
}

const onFrame = jest.fn();
const onDown = jest.fn();
let close: () => void;

beforeEach(async () => {
  lines = [];
  jest.clearAllMocks();
  global.WebSocket = FakeLine;
  await beginSession('secret');
  jest.useFakeTimers();
  close = openSocket({
    path: '/line',
    frames: z.object({n: z.int()}),
    onFrame,
    onDown,
  });
  await jest.advanceTimersByTimeAsync(1);
  lines[0].emit('open');
});
afterEach(() => {
  close();
  jest.useRealTimers();
});

it('sends its token in the first frame, and passes on only valid frames', () => {
  for (const data of ['{"n":1}', '{"n":"x"}', '<html>', 'pong']) {
    lines[0].emit('message', {data});
  }
  expect(lines[0]).toMatchObject({
    url: 'ws://127.0.0.1:1/line',
    sent: ['{"token":"secret"}'],
  });
  expect(onFrame.mock.calls).toEqual([[{n: 1}]]);
});

it('replaces a connection that has stopped answering', async () => {
  await jest.advanceTimersByTimeAsync(15_000);
  lines[0].emit('message', {data: 'pong'});
  await jest.advanceTimersByTimeAsync(15_000);
  expect(lines).toHaveLength(1);
  await jest.advanceTimersByTimeAsync(4_000);
  expect(lines).toHaveLength(2);
  expect(onDown).toHaveBeenCalledWith();
});

it('comes back after a fault, but signs out when its session is refused', async () => {
  lines[0].emit('close', {code: 1011});
  await jest.advanceTimersByTimeAsync(1500);
  lines[1].emit('close', {code: 4401, reason: 'unauthorized'});
  await jest.advanceTimersByTimeAsync(60_000);
  expect(lines).toHaveLength(2);
  expect(onDown).toHaveBeenLastCalledWith({status: 401, code: 'unauthorized'});
  expect(currentToken()).toBeNull();
});
