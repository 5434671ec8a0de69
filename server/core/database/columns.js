import {bigint, numeric, timestamp, uuid} from 'drizzle-orm/pg-core';

export const idColumn = () => uuid().primaryKey().defaultRandom();

export const instant = () => timestamp({withTimezone: true});

export const money = () => numeric({precision: 14, scale: 2});

/** The order in which rows were made, which equal timestamps cannot tell. */
export const positionColumn = () =>
  bigint({mode: 'number'}).generatedAlwaysAsIdentity();

/** A reference to the row that this one is deleted with. */
export const partOf = parentId =>
  uuid().notNull().references(parentId, {onDelete: 'cascade'});
