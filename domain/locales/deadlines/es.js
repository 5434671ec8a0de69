export default {
  headline: {
    coming_one: '{{title}} vence mañana',
    coming_other: '{{title}} vence en {{count}} días',
    today: '{{title}} vence hoy',
    past_one: '{{title}} venció ayer',
    past_other: '{{title}} venció hace {{count}} días',
  },
  status: {
    coming_one: 'Vence mañana, {{expiryDate, day}}',
    coming_other: 'Vence en {{count}} días, el {{expiryDate, day}}',
    today: 'Vence hoy, {{expiryDate, day}}',
    past_one: 'Venció ayer, {{expiryDate, day}}',
    past_other: 'Venció hace {{count}} días, el {{expiryDate, day}}',
  },
};
