import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';
import { existsSync, linkSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Config } from './config.ts';

export interface Keys {
  /** A key for one purpose alone, derived from the installation's secret. */
  derive(purpose: string): Buffer;
  /** Encrypts a value for storage. */
  seal(value: unknown): string;
  unseal(sealed: string): unknown;
}

function generatedSecret(dataDir: string): string {
  const file = path.join(dataDir, 'secret');
  if (!existsSync(file)) {
    // A link appears whole or not at all, so processes that start together agree on one secret.
    const draft = `${file}.${process.pid}`;
    writeFileSync(draft, randomBytes(32).toString('base64url'), { mode: 0o600, flush: true });
    try {
      linkSync(draft, file);
    } catch (error) {
      if (!existsSync(file)) throw error;
    } finally {
      rmSync(draft);
    }
  }
  return readFileSync(file, 'utf8').trim();
}

const [nonceBytes, tagBytes] = [12, 16];

export function loadKeys(config: Config): Keys {
  const secret = config.secret ?? generatedSecret(config.dataDir);
  const derive = (purpose: string) => Buffer.from(hkdfSync('sha256', secret, 'tiptrack', purpose, 32));
  const sealingKey = derive('sealing');

  return {
    derive,
    seal(value) {
      const nonce = randomBytes(nonceBytes);
      const cipher = createCipheriv('aes-256-gcm', sealingKey, nonce);
      const encrypted = [cipher.update(JSON.stringify(value)), cipher.final()];
      return Buffer.concat([nonce, cipher.getAuthTag(), ...encrypted]).toString('base64');
    },
    unseal(sealed) {
      const bytes = Buffer.from(sealed, 'base64');
      const decipher = createDecipheriv('aes-256-gcm', sealingKey, bytes.subarray(0, nonceBytes));
      decipher.setAuthTag(bytes.subarray(nonceBytes, nonceBytes + tagBytes));
      const json = Buffer.concat([decipher.update(bytes.subarray(nonceBytes + tagBytes)), decipher.final()]);
      return JSON.parse(json.toString()) as unknown;
    },
  };
}
