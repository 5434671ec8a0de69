export default {
  dialect: 'postgresql',
  casing: 'snake_case',
  schema: './*/tables.js',
  out: './migrations',
};
