import {randomBytes} from 'node:crypto';
import {paginateListObjectsV2} from '@aws-sdk/client-s3';
import {connectS3} from '../../server/files/bucketStore.js';

/** TEST_S3_URL is `http://key:secret@host:port`, where buckets may be created. */
export const HAS_S3_SERVER = Boolean(process.env.TEST_S3_URL);

export async function createThrowAwayBucket() {
  const {origin, username, password} = new URL(process.env.TEST_S3_URL);
  const Bucket = `foredue-test-${randomBytes(6).toString('hex')}`;
  const settings = {
    S3_ENDPOINT: origin,
    S3_REGION: 'us-east-1',
    S3_BUCKET: Bucket,
    S3_ACCESS_KEY_ID: decodeURIComponent(username),
    S3_SECRET_ACCESS_KEY: decodeURIComponent(password),
  };
  const client = connectS3(settings);
  await client.createBucket({Bucket});

  async function remove() {
    for await (const page of paginateListObjectsV2({client}, {Bucket})) {
      for (const {Key} of page.Contents ?? []) {
        await client.deleteObject({Bucket, Key});
      }
    }
    await client.deleteBucket({Bucket});
  }
  return {settings, remove};
}
