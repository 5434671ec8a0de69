/** Gives a function that empties a test server, and puts its stand-ins and clock back. */
export function createEmptier({services, mailbox, whatsApp, clock}) {
  const {pools, purchaseVerifier} = services;
  const {isDown, isRenewing} = purchaseVerifier;
  const start = clock.now();

  return async () => {
    const {rows} = await pools.queries.query(
      `select tablename from pg_tables where schemaname = 'public'`,
    );
    await pools.queries.query(
      rows.map(({tablename}) => `delete from ${tablename};`).join(''),
    );
    mailbox.reset();
    whatsApp.reset();
    clock.set(start);
    Object.assign(purchaseVerifier, {isDown, isRenewing});
  };
}
