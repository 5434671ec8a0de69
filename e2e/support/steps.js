export async function signIn(phone, {mailbox}, email) {
  await phone.type('Email', email);
  await phone.tap('Send code');
  await phone.heading('Check your email').waitFor();
  await phone.type('Six-digit code', mailbox.lastCodeFor(email));
  await phone.tap('Continue');
}

export async function createWorkspace(phone, name) {
  await phone.tap('Create workspace');
  await phone.type('Your name', 'Nadia Reyes');
  await phone.type('Workspace name', name);
  await phone.tap('Create workspace');
}

export async function openDocument(phone, title = 'Trade licence') {
  await phone.openTab('Documents');
  await phone.tap(title);
}

export async function startDocument(phone, title) {
  await phone.openTab('Documents');
  await phone.tap(/^Add$/);
  await phone.tap('Add document');
  await phone.type('Title', title);
  await phone.choose('Category', 'Licence');
}
