import {loopback} from './upstreams/loopback';

/** A loopback match-data server for meta and pro. A path that `replies` lacks is a 404. */
export async function cannedServer(replies: Record<string, unknown>) {
  const {url, callsTo, close} = await loopback(async call => {
    const body = await replies[call.url.pathname];
    return body === undefined ? {status: 404} : {body};
  });
  return {url, close, replies, callsTo: path => callsTo(path).length};
}
