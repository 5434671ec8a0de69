export const CHANNEL_ICONS = {
  inApp: 'bell-outline',
  email: 'email-outline',
  whatsapp: 'whatsapp',
};

export const DELIVERY_TONES = {
  sent: 'success',
  failed: 'danger',
  retrying: 'warning',
};
