import {expect, test} from 'vitest';
import {readConfig} from '../core/config';
import {upstreamSettings} from '../core/upstream';

test('settings are read as people type them', () => {
  expect(
    readConfig({
      PUBLIC_URL: ' HTTPS://Coach.Example.Test:443/ ',
      HOST: '[::1]',
      DATABASE_URL: 'postgres://gma@database/gma/\r',
      LOG_LEVEL: 'Debug',
      TRUSTED_PROXIES: '10.0.0.0/8, Loopback,',
      REQUESTS_PER_MINUTE: ' ',
    }),
  ).toMatchObject({
    publicUrl: 'https://coach.example.test',
    host: '::1',
    databaseUrl: 'postgres://gma@database/gma',
    logLevel: 'debug',
    trustedProxies: ['10.0.0.0/8', 'loopback'],
    requestsPerMinute: 6000,
  });
});

test.each([
  ['PUBLIC_URL', 'http://localhost:3000'],
  ['HOST', '0.0.0.0'],
  ['HOST', '::'],
  ['DATABASE_URL', 'postgresql://gma@/gma?host=/run/postgresql'],
  ['DATABASE_URL', 'postgres:///gma'],
])('%s may be %s', (name, value) => {
  expect(() => readConfig({[name]: value})).not.toThrow();
});

test.each([
  ['PUBLIC_URL', 'coach.example.test'],
  ['PUBLIC_URL', 'http://coach.example.test'],
  ['PUBLIC_URL', 'http://localhost.example.test'],
  ['PUBLIC_URL', 'https://coach.example.test/?a=1'],
  ['PUBLIC_URL', 'https://me:secret@coach.example.test'],
  ['HOST', '127.0.0.1:3000'],
  ['DATABASE_URL', 'postgres://gma:se#cret@database/gma'],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', '0.0.0.0/0'],
  ['REQUESTS_PER_MINUTE', '6,000'],
  ['MATCH_DATA_URL', 'https://data.example.test/api?api_key=abc'],
  ['MATCH_DATA_CALLS_PER_DAY', '3.000'],
  ['MATCH_DATA_CALLS_PER_MINUTE', '0'],
  ['STEAM_API_KEY', 'Key: ABC'],
])('a bad %s is named, without its value %s', (name, value) => {
  const env = {[name]: value};
  const read = () => [readConfig(env), upstreamSettings(env)];
  expect(read).toThrow(`Bad setting ${name}:`);
  expect(read).not.toThrow(value);
});
