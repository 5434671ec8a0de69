import {
  createHash,
  createHmac,
  randomBytes,
  timingSafeEqual,
} from 'node:crypto';

export const newSecret = () => randomBytes(24).toString('base64url');

export const hashOf = secret =>
  createHash('sha256').update(secret).digest('hex');

export const signatureOf = (key, content) =>
  createHmac('sha256', key).update(content).digest('hex');

export const isSameSecret = (one, other) =>
  timingSafeEqual(Buffer.from(hashOf(one)), Buffer.from(hashOf(other)));
