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
