import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

const SALT_BYTES = 16;
const HASH_BYTES = 32;

// There are only a million codes, so a fast hash could be reversed at once.
const deriveKey = promisify<string, string, number, Buffer>(scrypt);

interface CodeHash {
  salt: string;
  hash: string;
}

export async function hashCode(code: string): Promise<CodeHash> {
  const salt = randomBytes(SALT_BYTES).toString('base64');
  const key = await deriveKey(code, salt, HASH_BYTES);
  return { salt, hash: key.toString('base64') };
}

export async function matchesCodeHash(
  code: string,
  { salt, hash }: CodeHash,
): Promise<boolean> {
  const key = await deriveKey(code, salt, HASH_BYTES);
  return timingSafeEqual(key, Buffer.from(hash, 'base64'));
}
