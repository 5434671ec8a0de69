export default {
  dialect: 'postgresql',
  casing: 'snake_case',
  schema: ['./*/tables.js', './core/*/tables.js'],
  out: './migrations',
};
