const PRESET_ICONS = {
  licence: 'certificate-outline',
  permit: 'clipboard-check-outline',
  contract: 'file-sign',
  lease: 'home-city-outline',
  insurance: 'shield-check-outline',
  certificate: 'seal-variant',
  registration: 'bank-outline',
  passport: 'passport',
  visa: 'card-account-details-outline',
  vehicle: 'car-outline',
  renewal: 'autorenew',
  rent: 'cash-sync',
  utilities: 'flash-outline',
  payroll: 'account-cash-outline',
  software: 'laptop',
  tax: 'scale-balance',
};

const KIND_ICONS = {
  document: 'file-document-outline',
  expense: 'receipt-text-outline',
};

export const categoryIcon = (category, kind) =>
  category?.icon ?? PRESET_ICONS[category?.preset] ?? KIND_ICONS[kind];
