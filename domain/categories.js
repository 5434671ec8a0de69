// The built-in categories. One that was never renamed reads in each person's language.
export const PRESETS = {
  document: {
    licence: {en: 'Licence', es: 'Licencia'},
    permit: {en: 'Permit', es: 'Permiso'},
    contract: {en: 'Contract', es: 'Contrato'},
    lease: {en: 'Lease', es: 'Arrendamiento'},
    insurance: {en: 'Insurance', es: 'Seguro'},
    certificate: {en: 'Certificate', es: 'Certificado'},
    registration: {en: 'Registration', es: 'Registro'},
    passport: {en: 'Passport', es: 'Pasaporte', reminderDays: [180, 90, 30]},
    visa: {
      en: 'Visa or residence permit',
      es: 'Visado o permiso de residencia',
      reminderDays: [90, 30, 7],
    },
    vehicle: {en: 'Vehicle', es: 'Vehículo'},
    other: {en: 'Other', es: 'Otros'},
  },
  expense: {
    renewal: {en: 'Renewal', es: 'Renovación'},
    rent: {en: 'Rent', es: 'Alquiler'},
    utilities: {en: 'Utilities', es: 'Suministros'},
    payroll: {en: 'Payroll', es: 'Nóminas'},
    software: {en: 'Software', es: 'Software'},
    tax: {en: 'Taxes and fees', es: 'Impuestos y tasas'},
    other: {en: 'Other', es: 'Otros'},
  },
};

export const presetName = (language, {kind, preset}) =>
  PRESETS[kind][preset][language];

// prettier-ignore
export const CATEGORY_ICONS = [
  'file-document-outline', 'certificate-outline', 'file-sign', 'shield-check-outline',
  'card-account-details-outline', 'passport', 'car-outline', 'truck-outline',
  'home-city-outline', 'fire-extinguisher', 'medical-bag', 'silverware-fork-knife',
  'wrench-outline', 'school-outline', 'web', 'laptop', 'cash-multiple', 'flash-outline',
];

/** What a new document starts with: its category's choice, or else the workspace's. */
export const documentDefaultsOf = (category, workspace) => ({
  reminderDays: category?.reminderDays ?? workspace.defaultReminderDays,
  responsibleUid: category?.responsibleUid ?? null,
});
