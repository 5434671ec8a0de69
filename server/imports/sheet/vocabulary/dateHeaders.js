// What stands over a column of dates, in English, Spanish, Portuguese and Arabic.
import {phrases} from '../words.js';

const EXPIRES = `expir*, exp, expd, expery, valid until, valid till, valid to,
  valid thru, valid through, valid upto, valid up to, good through,
  venc*, vto, vcto, caduc*, válido hasta, vigente hasta, validade, válido até,
  انتهاء, ينتهي, تنتهي, صلاحية`;
const ENDS = `end, ends, ending, enddate, until, till, finish, fin, final,
  finaliza*, término, hasta, fim, até, نهاية, حتى`;
const FALLS_DUE = `renew*, due, next, valid*, termination, deadline, to, thru,
  renova*, vigencia, terminación, próxim*, prazo, encerramento, تجديد, استحقاق, إلى`;

/** From the least sure sign of an expiry to the surest. */
export const EXPIRY_RANKS = [FALLS_DUE, ENDS, EXPIRES].map(phrases);

export const STARTS =
  phrases(`issue, issued, issuance, issuing, issuedate, start*,
  begin*, commence*, effective, inception, from, granted, emisión, expedición,
  emitido, inicio, inicial, desde, emissão, إصدار, بداية, بدء`);

export const SIGNED = phrases(`signed, signing, contract date, purchase*, firma,
  suscripción, compra, assinatura, توقيع`);

/** Dates that are no expiry, whatever else their header says. */
export const OTHER_DATES =
  phrases(`birth*, dob, update*, created, modified, last,
  previous, prior, old, renewed, notice, remind*, alert, notif*, report*, fiscal,
  quarter, payment, paid, invoice, billing, join*, hire*, probation, move, sent,
  nacimiento, actualiza*, creación, últim*, anterior, preavis*, aviso, pago,
  pagado, ingreso, nascimento, atualiza*, pagamento, admissão, publica*,
  ميلاد, تحديث, تعيين, دفع, تنبيه`);

/** With no word for an expiry, these head a day on which something happened. */
export const EVENTS =
  phrases(`born, d o b, doj, bday, anniversary, since, entry,
  arrival, departure, exit, leave, leaving, left, employment, promotion, interview,
  onboarding, induction, completion, delivery, acquisition, installation, approval,
  built, bought, sold, cumpleaños, nac, alta, baja, antigüedad, incorporación,
  contratación, entrada, salida, vacaciones, entrega, adquisición, matriculación,
  aniversário, nasc, contratação, demissão, saída, férias, aquisição,
  التحاق, انضمام, توظيف, مباشرة, دخول, خروج`);

/** Marks the end that replaces a contract's first one. */
export const EXTENDED = phrases(`extended, extension, revised, amended, new,
  current, actual, prórroga, prorrog*, ampliad*, nueva, nuevo, real, nova, novo,
  atual, aditivo, تمديد, الجديد`);

/** Words of a header that are no part of a paper's name. */
export const NOT_A_NAME = phrases(`${EXPIRES}, ${ENDS}, ${FALLS_DUE},
  date, dates, dt, day, time, up, through, good, certified, original, initial,
  planned, expected, estimated, scheduled, previst*, estimad*, inicial,
  dd, mm, yy, yyyy, aaaa, gregorian, no, num, number, issue, issued, issuer,
  start, cost, fee, fecha, fec, f, número, nro, emisión, data, emissão,
  تاريخ, رقم, إصدار, ميلادي`);

export const DATE = phrases('date, fecha, data, تاريخ');

export const LINKING_WORDS =
  phrases(`of, the, on, at, by, in, de, del, la, el, en,
  por, da, do, em, في`);
