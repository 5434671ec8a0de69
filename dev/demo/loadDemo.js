import {addDays, addMonths, todayIn} from '@foredue/domain/dates';
import {clientFor, fileForm} from '../apiClient.js';
import {addToTeam, foundWorkspace} from '../people.js';
import {certificatePdf} from '../sampleDocuments/certificate.js';
import {csvFile} from '../sampleSheets.js';
import {
  COMPANIES,
  DOCUMENTS,
  EXPENSES,
  LOGINS,
  MESSAGES,
  WORKSPACE,
  staffSheet,
} from './content.js';
import {forwardPaper} from './forwardPaper.js';

async function addTeam(server, owner) {
  const team = {owner};
  for (const role of ['manager', 'member', 'viewer']) {
    team[role] = await addToTeam(server, owner, {...LOGINS[role], role});
  }
  return team;
}

async function addPlaces(owner) {
  const places = {};
  for (const {branches, ...fields} of COMPANIES) {
    const {id: companyId, name: holder} = await owner.post(
      '/companies',
      fields,
    );
    places[holder] = {holder, companyId};
    for (const name of branches) {
      const {id} = await owner.post('/branches', {
        companyId,
        name,
        city: 'Port Alder',
      });
      places[name] = {holder, companyId, branchId: id};
    }
  }
  return places;
}

/** Swaps the names in a demo entry for the ids that the API takes. */
function filed({places, categories, team}, kind, entry) {
  const {place, category, responsible, ...fields} = entry;
  return {
    ...fields,
    companyId: places[place].companyId,
    branchId: places[place].branchId,
    categoryId: categories.find(
      each => each.kind === kind && each.preset === category,
    ).id,
    responsibleUid: team[responsible]?.uid,
  };
}

async function addDocument(demo, {daysLeft, wasRenewed, wasDeleted, ...entry}) {
  const {owner, today, places} = demo;
  async function termEnding(expiryDate) {
    const issueDate = addDays(addMonths(expiryDate ?? today, -12), 1);
    const {title, number, issuer, currency, renewalCost: fee = null} = entry;
    const {holder} = {...places[entry.place], ...entry};
    const pdf = await certificatePdf({
      title,
      number,
      issuer,
      holder,
      issueDate,
      expiryDate,
      fee,
      currency,
    });
    return {
      issueDate,
      expiryDate,
      fileKeys: [await owner.upload(pdf, `${title}.pdf`)],
    };
  }

  const expiryDate = daysLeft === null ? null : addDays(today, daysLeft);
  const first = await owner.post('/documents', {
    ...filed(demo, 'document', entry),
    ...(await termEnding(wasRenewed ? addMonths(expiryDate, -12) : expiryDate)),
  });
  if (wasDeleted) {
    await demo.team.manager.delete(`/documents/${first.id}`);
  }
  if (wasRenewed) {
    const term = await termEnding(expiryDate);
    await owner.post(`/documents/${first.id}/renew`, {...term, cost: null});
  }
}

async function addExpense(demo, {firstDue, isLate, about, ...entry}) {
  const {owner, today} = demo;
  const [document] = about ? await owner.list('/documents', {q: about}) : [];
  await owner.post('/expenses', {
    ...filed(demo, 'expense', entry),
    dueDate: addDays(today, firstDue),
    documentId: document?.id,
  });
  const {items: overdue} = await owner.get('/expenses?status=overdue');
  const toPay = isLate
    ? []
    : overdue.filter(({title}) => title === entry.title);
  for (const {id, dueDate} of toPay) {
    await owner.patch(`/expenses/${id}`, {status: 'paid', paidAt: dueDate});
  }
}

async function addMessages({owner, team}) {
  const documents = await owner.list('/documents');
  for (const {about, author, text, mentions = []} of MESSAGES) {
    await team[author].post('/messages', {
      threadId: documents.find(({title}) => title === about)?.lastingId,
      text,
      mentions: mentions.map(role => team[role].uid),
    });
  }
}

/** Fills the demo workspace through the API, unless it is there already. */
export async function loadDemo(server) {
  const visitor = await clientFor(server, LOGINS.owner.email);
  if ((await visitor.get('/workspaces')).items.length > 0) {
    return;
  }
  const {timeZone} = Intl.DateTimeFormat().resolvedOptions();
  const owner = await foundWorkspace(server, {
    ...WORKSPACE,
    ...LOGINS.owner,
    timeZone,
  });
  const demo = {
    owner,
    today: todayIn(timeZone, server.services.clock.now()),
    team: await addTeam(server, owner),
    places: await addPlaces(owner),
    categories: (await owner.get('/categories')).items,
  };
  for (const document of DOCUMENTS) {
    await addDocument(demo, document);
  }
  for (const expense of EXPENSES) {
    await addExpense(demo, expense);
  }
  await addMessages(demo);
  await forwardPaper(server);
  await owner.post(
    '/imports',
    fileForm(csvFile(staffSheet(demo.today)), 'Staff papers.csv'),
  );
}
