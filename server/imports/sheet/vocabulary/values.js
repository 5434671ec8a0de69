// What cells say, in English, Spanish, Portuguese and Arabic.
import {keyOf, phrases} from '../words.js';

export const MONTHS = new Map(
  [
    'january jan enero ene janeiro يناير',
    'february feb febrero fevereiro fev فبراير',
    'march mar marzo março مارس',
    'april apr abril abr أبريل نيسان',
    'may mayo maio mai مايو أيار',
    'june jun junio junho يونيو حزيران',
    'july jul julio julho يوليو تموز',
    'august aug agosto ago أغسطس آب',
    'september sept sep septiembre setiembre setembro set سبتمبر أيلول',
    'october oct octubre outubro out أكتوبر',
    'november nov noviembre novembro نوفمبر',
    'december dec diciembre dic dezembro dez ديسمبر',
  ].flatMap((names, index) =>
    names.split(' ').map(name => [keyOf(name), index + 1]),
  ),
);

export const WEEKDAYS = phrases(`mon*, tue*, wed*, thu*, fri*, sat*, sun*,
  lun*, mar, martes, mié*, jue*, vie*, sáb*, dom*, seg*, ter*, qua*, qui*, sex*,
  الاثنين, الثلاثاء, الأربعاء, الخميس, الجمعة, السبت, الأحد`);

export const INSIDE_DATES = phrases('st, nd, rd, th, of, de, del, o, feira, م');

export const NO_EXPIRY =
  phrases(`does not expire, doesn't expire, never expires,
  no expiry, no expiration, non expiring, never,
  no caduca, no vence, no expira, sin vencimiento, sin caducidad, nunca,
  não expira, não vence, não caduca, sem vencimento, لا ينتهي, لا تنتهي`);

export const UNKNOWN =
  phrases(`n/a, na, n/d, nil, none, null, NaN, unknown, tba,
  tbc, tbd, not applicable, pending, no aplica, ninguno, desconocido, pendiente,
  não se aplica, nenhum, não informado, لا يوجد`);

export const YES_OR_NO = phrases(
  'yes, no, y, n, true, false, sí, sim, não, نعم, لا',
);

export const HONORIFICS = phrases(
  'mr, mrs, ms, miss, mx, dr, prof, sr, sra, srta, dra, السيد, السيدة',
);

export const ARCHIVED = phrases('archived, archivad*, arquivad*, مؤرشف*');

export const TOTAL =
  phrases(`total, totals, subtotal, sub total, grand total, sum,
  count, average, totales, total general, suma, totais, total geral, soma,
  المجموع, الإجمالي`);

export const REMARK =
  phrases(`note, notes, nb, source, legend, prepared, printed,
  generated, exported, updated, nota, notas, fuente, elaborado, actualizado,
  obs, fonte, atualizado, ملاحظة, ملاحظات, المصدر`);

export const DATE_STAMP = phrases(`printed on, generated on, exported on,
  last updated, report date, generado el, actualizado el, gerado em, atualizado em`);

export const UNITS = {
  days: phrases('d, day, days, día, días, يوم*, أيام'),
  weeks: phrases('week, weeks, semana, semanas, أسبوع, أسابيع'),
  months: phrases('mo, month, months, mes, meses, شهر*, أشهر, شهور'),
};

// "$" is the sign of too many currencies to name one.
export const CURRENCY_SIGNS = new Map([
  ['$', null],
  ['US$', 'USD'],
  ['R$', 'BRL'],
  ['€', 'EUR'],
  ['EURO', 'EUR'],
  ['EUROS', 'EUR'],
  ['£', 'GBP'],
  ['₹', 'INR'],
  ['S/', 'PEN'],
  ['دإ', 'AED'],
  ['رس', 'SAR'],
  ['رق', 'QAR'],
  ['دك', 'KWD'],
]);

// The first that fits wins: "Vehicle insurance contract" is insurance.
export const CATEGORIES = {
  passport: phrases('passport*, pasaporte*, passaporte*, جواز, جواز السفر'),
  visa: phrases(`visa, visas, residence, residency, iqama, visado, residencia,
    visto, تأشيرة, إقامة`),
  insurance: phrases(
    `insurance, policy, seguro*, póliza*, soat, apólice*, تأمين`,
  ),
  lease: phrases(`lease*, leasing, tenancy, rental, ejari, renting, alquiler,
    arrendamiento, arriendo, aluguel, locação, arrendamento, إيجار`),
  licence: phrases(
    'licence, licences, license, licenses, licencia*, licença*, cnh, رخصة, ترخيص',
  ),
  permit: phrases(`permit, permits, labour card, labor card, permiso*, alvará,
    autorización, autorização, تصريح`),
  vehicle: phrases(`mot, puc, road tax, fitness, vehicle registration, mulkiya,
    istimara, itv, vtv, tecnomecánica, revisión técnica, crlv, ipva, استمارة`),
  certificate: phrases('cert, certif*, calibration, certidão, شهادة'),
  registration: phrases(
    'registration, trademark, registro, registo, سجل, تسجيل',
  ),
  contract:
    phrases(`contract, contracts, agreement*, contrato*, convenio, acuerdo,
    عقد, اتفاقية`),
};

/** Papers that fall in none of the categories. */
export const OTHER_PAPERS = phrases(`inspection, warranty, medical, card, tax,
  emirates id, qid, membership, subscription, inspección, garantía, tarjeta,
  carnet, dni, inspeção, vistoria, فحص, ضمان, بطاقة, هوية`);
