/** A query that runs so often that it is built once and kept. */
export function prepared(name, build) {
  const statements = new WeakMap();
  return (db, values) => {
    if (!statements.has(db)) {
      statements.set(db, build(db).prepare(name));
    }
    return statements.get(db).execute(values);
  };
}
