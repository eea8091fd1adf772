import { expect, test } from 'vitest';
import { readSettings } from './settings';

const VALID_ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/hearthline',
  ENCRYPTION_KEYS: Buffer.alloc(32, 1).toString('base64'),
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'no-reply@hearthline.example',
  PUSH_GATEWAY_URL: 'http://127.0.0.1:8088',
  FILE_STORAGE_DIRECTORY: '/var/lib/hearthline',
};

test('binds to loopback by default', () => {
  expect(readSettings(VALID_ENVIRONMENT).HOST).toBe('127.0.0.1');
});

test.each(Object.keys(VALID_ENVIRONMENT))('names %s when it is missing', (name) => {
  expect(() => readSettings({ ...VALID_ENVIRONMENT, [name]: '' })).toThrow(`${name} is required`);
});

test.each([
  ['ENCRYPTION_KEYS', 'c2hvcnQ='],
  ['DATABASE_URL', 'mysql://localhost/hearthline'],
  ['PUSH_GATEWAY_URL', 'http://push.example'],
  ['HOST', '0.0.0.0'],
  ['PORT', 'eighty'],
  ['TLS_CERT_FILE', '/etc/hearthline/cert.pem'],
])('names %s when it is %s', (name, value) => {
  expect(() => readSettings({ ...VALID_ENVIRONMENT, [name]: value })).toThrow(name);
});
