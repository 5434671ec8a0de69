export default {
  headline: {
    expires: {
      coming_one: '{{title}} expires tomorrow',
      coming_other: '{{title}} expires in {{count}} days',
      today: '{{title}} expires today',
      past_one: '{{title}} expired yesterday',
      past_other: '{{title}} expired {{count}} days ago',
    },
    notice: {
      coming: '{{title}}: give notice by {{date, day}}',
      today: '{{title}}: give notice by today, {{date, day}}',
      past: '{{title}}: the last day to give notice was {{date, day}}',
    },
    payment: {
      coming_one: '{{title}} is due tomorrow',
      coming_other: '{{title}} is due in {{count}} days',
      today: '{{title}} is due today',
      past_one: '{{title}} was due yesterday',
      past_other: '{{title}} was due {{count}} days ago',
    },
    renews: '{{title}} renews by itself on {{date, day}}',
    ends: '{{title}} ends on {{date, day}}',
  },
  status: {
    expires: {
      coming_one: 'Expires tomorrow, {{date, day}}',
      coming_other: 'Expires in {{count}} days, on {{date, day}}',
      today: 'Expires today, {{date, day}}',
      past_one: 'Expired yesterday, {{date, day}}',
      past_other: 'Expired {{count}} days ago, on {{date, day}}',
    },
    notice: {
      coming_one: 'Give notice by {{date, day}}, tomorrow',
      coming_other: 'Give notice by {{date, day}}, in {{count}} days',
      today: 'Give notice by {{date, day}}, today',
      past_one: 'Notice was due yesterday, {{date, day}}',
      past_other: 'Notice was due {{count}} days ago, on {{date, day}}',
    },
    payment: {
      coming_one: 'Due tomorrow, {{date, day}}',
      coming_other: 'Due in {{count}} days, on {{date, day}}',
      today: 'Due today, {{date, day}}',
      past_one: 'Was due yesterday, {{date, day}}',
      past_other: 'Was due {{count}} days ago, on {{date, day}}',
    },
    renews: 'Renews by itself on {{date, day}}',
    ends: 'Ends on {{date, day}}',
  },
  otherwise: {
    expires: 'Otherwise it runs until it expires on {{date, day}}.',
    renews_one: 'Otherwise it renews on {{date, day}} for a month.',
    renews_other: 'Otherwise it renews on {{date, day}} for {{count}} months.',
  },
  since: {
    expires: 'It runs until it expires on {{date, day}}.',
    renews_one: 'It renews on {{date, day}} for a month.',
    renews_other: 'It renews on {{date, day}} for {{count}} months.',
  },
};
