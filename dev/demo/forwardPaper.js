import {addMonths, todayIn} from '@foredue/domain/dates';
import {pick} from 'es-toolkit';
import {readMail} from '../../server/papers/mail.js';
import {clientFor} from '../apiClient.js';
import {certificatePdf} from '../sampleDocuments/certificate.js';
import {COMPANIES, DOCUMENTS, LOGINS} from './content.js';

/** Mails next year's fire permit to the demo workspace's address, as its Manager would. */
export async function forwardPaper(server) {
  const {services} = server;
  const {email} = LOGINS.manager;
  const [{id, timeZone}] = await (
    await clientFor(server, email)
  ).list('/workspaces');
  const {address} = await (
    await clientFor(server, email, id)
  ).get('/forwarding');
  const issueDate = todayIn(timeZone, services.clock.now());
  const content = await certificatePdf({
    ...pick(DOCUMENTS[0], ['title', 'number', 'issuer']),
    holder: COMPANIES[0].name,
    issueDate,
    expiryDate: addMonths(issueDate, 12),
    fee: DOCUMENTS[0].renewalCost,
  });
  await services.mailReader.deliver({
    from: email,
    to: address,
    subject: 'Fwd: Your permit',
    attachments: [{filename: 'permit.pdf', content}],
  });
  await readMail(services);
}
