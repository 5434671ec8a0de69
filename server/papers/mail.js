// Puts what has been mailed to a workspace's address in its tray.
import {MAX_FILE_BYTES, MAX_PICKED_PAPERS} from '@foredue/domain/files';
import {eq} from 'drizzle-orm';
import {simpleParser} from 'mailparser';
import sharp from 'sharp';
import {withWorkspaceLock} from '../core/database/locks.js';
import {Refusal} from '../core/http/refusals.js';
import {forEachWorkspace} from '../core/jobs/eachWorkspace.js';
import {withLockIfFree} from '../core/jobs/exclusive.js';
import {queueJob} from '../core/jobs/queue.js';
import {hashOf} from '../core/secrets.js';
import {storeFile} from '../files/upload.js';
import {teamOf} from '../members/members.js';
import {members} from '../members/tables.js';
import {isBounce, recordBounce} from '../reminders/bounces.js';
import {addresseesOf} from './forwarding.js';
import {addOnce, putInTray} from './papers.js';

// No paper can be read from a smaller picture.
const SHORTEST_SIDE = 300;
const LARGEST_LOGO_BYTES = 40_000;

const parseMail = source =>
  simpleParser(source, {
    skipHtmlToText: true,
    skipTextToHtml: true,
    skipImageLinks: true,
    keepDeliveryStatus: true,
  });

const shown = text =>
  text
    .toWellFormed()
    .replace(/\p{Cc}/gu, ' ')
    .slice(0, 255)
    .toWellFormed();

async function isLogo({content, related: isInText}) {
  const picture = await sharp(content)
    .metadata()
    .catch(() => null);
  return (
    Boolean(picture) &&
    (Math.min(picture.width, picture.height) < SHORTEST_SIDE ||
      (isInText && content.length < LARGEST_LOGO_BYTES))
  );
}

/** Those of a mail that was forwarded as an attachment count too. */
async function attachmentsOf(mail, depth = 0) {
  const found = [];
  for (const attachment of mail.attachments) {
    if (attachment.contentType === 'message/rfc822' && depth < 2) {
      found.push(
        ...(await attachmentsOf(
          await parseMail(attachment.content),
          depth + 1,
        )),
      );
    } else if (
      !/signature|vcard|calendar/.test(attachment.contentType) &&
      !(await isLogo(attachment))
    ) {
      found.push(attachment);
    }
  }
  return found;
}

async function takeAttachment(context, {name, content}, origin) {
  if (content.length > MAX_FILE_BYTES) {
    throw new Refusal(413, 'file_too_large');
  }
  const {fileKey} = await storeFile(context, {
    name,
    size: content.length,
    open: () => [content],
  });
  await withWorkspaceLock(context, locked =>
    putInTray(
      locked,
      {key: fileKey, name, contentHash: hashOf(content)},
      origin,
    ),
  );
}

async function deliver(context, mail, source) {
  const sender = shown(mail.from?.value[0]?.address?.toLowerCase() ?? '');
  const subject = shown(mail.subject ?? sender);
  const known = await teamOf(
    context,
    eq(members.email, sender),
    eq(members.status, 'active'),
  );
  const noteProblem = (problem, {name, content}) =>
    withWorkspaceLock(context, locked =>
      addOnce(locked, {name, problem, sender, contentHash: hashOf(content)}),
    );

  const attachments = await attachmentsOf(mail);
  if (attachments.length === 0 || attachments.length > MAX_PICKED_PAPERS) {
    await noteProblem(
      attachments.length === 0 ? 'no_attachment' : 'too_many_files',
      {name: subject, content: source},
    );
  }
  for (const {filename, content} of attachments.slice(0, MAX_PICKED_PAPERS)) {
    const attachment = {name: filename ? shown(filename) : subject, content};
    await takeAttachment(context, attachment, {
      sender,
      isStranger: known.length === 0,
    }).catch(error =>
      error.status < 500
        ? noteProblem(error.code, attachment)
        : Promise.reject(error),
    );
  }
}

async function receive(context, source) {
  const mail = await parseMail(source);
  if (isBounce(mail)) {
    await recordBounce(context, source, mail);
    return;
  }
  await forEachWorkspace(context, await addresseesOf(context, mail), each =>
    deliver(each, mail, source),
  );
}

/** The job may have been queued by a server whose settings name a mailbox. */
export const readMail = context =>
  withLockIfFree(context, 'read mail', () =>
    context.mailReader?.forEachUnread(source => receive(context, source)),
  );

/** A job of its own, so that a mailbox that hangs holds up no sweep. */
export const queueMailReading = context =>
  context.mailReader && queueJob(context, 'mail', 'unread');
