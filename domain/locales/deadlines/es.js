export default {
  headline: {
    expires: {
      coming_one: '{{title}} vence mañana',
      coming_other: '{{title}} vence en {{count}} días',
      today: '{{title}} vence hoy',
      past_one: '{{title}} venció ayer',
      past_other: '{{title}} venció hace {{count}} días',
    },
    notice: {
      coming: '{{title}}: da el preaviso hasta el {{date, day}}',
      today: '{{title}}: hoy, {{date, day}}, es el último día de preaviso',
      past: '{{title}}: el último día de preaviso fue el {{date, day}}',
    },
    payment: {
      coming_one: '{{title}} se paga mañana',
      coming_other: '{{title}} se paga en {{count}} días',
      today: '{{title}} se paga hoy',
      past_one: '{{title}} debía pagarse ayer',
      past_other: '{{title}} debía pagarse hace {{count}} días',
    },
    renews: '{{title}} se renueva automáticamente el {{date, day}}',
    ends: '{{title}} termina el {{date, day}}',
  },
  status: {
    expires: {
      coming_one: 'Vence mañana, {{date, day}}',
      coming_other: 'Vence en {{count}} días, el {{date, day}}',
      today: 'Vence hoy, {{date, day}}',
      past_one: 'Venció ayer, {{date, day}}',
      past_other: 'Venció hace {{count}} días, el {{date, day}}',
    },
    notice: {
      coming_one: 'Preaviso hasta mañana, {{date, day}}',
      coming_other: 'Preaviso hasta el {{date, day}}, en {{count}} días',
      today: 'Preaviso hasta hoy, {{date, day}}',
      past_one: 'El preaviso venció ayer, {{date, day}}',
      past_other: 'El preaviso venció hace {{count}} días, el {{date, day}}',
    },
    payment: {
      coming_one: 'Se paga mañana, {{date, day}}',
      coming_other: 'Se paga en {{count}} días, el {{date, day}}',
      today: 'Se paga hoy, {{date, day}}',
      past_one: 'Debía pagarse ayer, {{date, day}}',
      past_other: 'Debía pagarse hace {{count}} días, el {{date, day}}',
    },
    renews: 'Se renueva automáticamente el {{date, day}}',
    ends: 'Termina el {{date, day}}',
  },
  otherwise: {
    expires: 'Si no, sigue vigente hasta que venza el {{date, day}}.',
    renews_one: 'Si no, se renueva el {{date, day}} por un mes.',
    renews_other: 'Si no, se renueva el {{date, day}} por {{count}} meses.',
  },
  since: {
    expires: 'Sigue vigente hasta que venza el {{date, day}}.',
    renews_one: 'Se renueva el {{date, day}} por un mes.',
    renews_other: 'Se renueva el {{date, day}} por {{count}} meses.',
  },
};
