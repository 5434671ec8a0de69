import {startBusiness} from './business.js';

/** The morning of the licence's only reminder before the day it expires. */
export const REMINDER_MORNING = '2025-03-13T06:00:00.000Z';

/** A business whose member answers for a licence that expires on 20 March 2025. */
export async function startWithAssignedLicence(server, fields) {
  const business = await startBusiness(server);
  const manager = await business.addPerson('manager');
  const member = await business.addPerson('member');
  const addAssigned = others =>
    business.addDocument({
      expiryDate: '2025-03-20',
      reminderDays: [7],
      responsibleUid: member.uid,
      ...others,
    });
  const licence = await addAssigned(fields);
  const path = `/documents/${licence.id}`;

  return {
    ...business,
    manager,
    member,
    licence,
    addAssigned,
    edit: changes => business.owner.patch(path, changes),
    renew: () =>
      business.owner.post(`${path}/renew`, {expiryDate: '2026-03-20'}),
  };
}
