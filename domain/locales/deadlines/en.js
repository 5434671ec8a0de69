export default {
  headline: {
    coming_one: '{{title}} expires tomorrow',
    coming_other: '{{title}} expires in {{count}} days',
    today: '{{title}} expires today',
    past_one: '{{title}} expired yesterday',
    past_other: '{{title}} expired {{count}} days ago',
  },
  status: {
    coming_one: 'Expires tomorrow, {{expiryDate, day}}',
    coming_other: 'Expires in {{count}} days, on {{expiryDate, day}}',
    today: 'Expires today, {{expiryDate, day}}',
    past_one: 'Expired yesterday, {{expiryDate, day}}',
    past_other: 'Expired {{count}} days ago, on {{expiryDate, day}}',
  },
};
