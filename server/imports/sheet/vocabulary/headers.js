// What stands over the other columns, in English, Spanish, Portuguese and Arabic.
// A header may be one of a field's `names`, hold one of its `words`, or, when no
// column does either, be one of its `fallbacks`. A word of `unless` rules it out.
import {mapValues} from 'es-toolkit';
import {phrases} from '../words.js';

const CONTACT = `email, mail, phone, mobile, tel, fax, contact, address, correo,
  teléfono, dirección, telefone, endereço, هاتف, جوال`;
const CODE =
  'id, no, number, code, número, código, cnpj, cpf, nit, nif, ruc, رقم';
const KIND = 'type, status, category, tipo, estado, categoría, نوع, حالة';
const PERSON = `holder, employee, emp, staff, worker, driver, licensee, insured,
  tenant, titular, empleado, trabajador, conductor, funcionário, colaborador,
  motorista, موظف, عامل, سائق`;
const HOLDER = `${PERSON}, vehicle, plate, truck, equipment, machine, asset,
  vehículo, matrícula, placa, patente, equipo, veículo, equipamento,
  مركبة, سيارة, لوحة`;

// Of two fields that suit a column equally, it gets the one that is first here.
const WORDING = {
  title: {
    names: `title, document, document name, document title, doc name,
      contract name, contract title, licence name, license name, permit name,
      título, documento, nombre documento, nome documento, nombre contrato,
      المستند, الوثيقة, اسم المستند, اسم الوثيقة`,
    words: `title, description, document type, doc type, item, service, product,
      software, subject, business name, certification, course, descripción,
      tipo documento, objeto, concepto, servicio, producto, curso, descrição,
      serviço, produto, نوع المستند, نوع الوثيقة, وصف, بيان, صنف`,
    fallbacks: `name, licence, license, permit, contract, agreement, certificate,
      policy, subscription, domain, description, nombre, licencia, permiso,
      contrato, descripción, nome, licença, descrição, الاسم, العنوان`,
    unless: `job, ${CODE}`,
  },
  holder: {
    names: 'for, holder, employee, employee name, para, titular, اسم الموظف',
    words: `${HOLDER}, issued to, full name, nombre completo, nome completo`,
    fallbacks: 'name, person, reg, registration, nombre, nombres, nome, الاسم',
    unless: `${CONTACT}, ${KIND}, licence, license, make, model, marca, modelo`,
  },
  number: {
    names: `number, document number, document no, contract number, contract no,
      licence number, licence no, license number, license no, policy number,
      policy no, permit number, permit no, número, número contrato, no contrato,
      الرقم`,
    words: `${CODE}, num, nbr, ref, reference, nro, referencia, folio`,
    fallbacks: `id, contract, licence, license, permit, policy, passport, visa,
      lease, contrato, licencia, póliza, pasaporte, apólice`,
    unless: `${CONTACT}, ${KIND}, ${HOLDER}, s no, sl, sr, zip, postal, vendor,
      supplier, customer, client, account, company, user, property, unit, seats,
      proveedor, cliente, entidad, contratista, fornecedor, cnpj, cpf, nit, nif, ruc`,
  },
  issuer: {
    names: `issuer, issuing authority, emisor, emissor,
      órgão emissor, جهة الإصدار, الجهة المصدرة`,
    words: `issuer, issued, issuing, authority, vendor, supplier, provider,
      insurer, insurance company, carrier, landlord, lessor, contractor,
      counterparty, emisor*, emitido, autoridad, proveedor, aseguradora, arrendador,
      contratista, emissor, fornecedor, seguradora, locador, contratad*,
      جهة, مورد, مؤجر, شركة التأمين`,
    fallbacks: 'agency, manufacturer, publisher, entidad, organismo, órgão',
    unless: `${CONTACT}, ${CODE}, ${KIND}, to`,
  },
  category: {
    names: 'category, categoría, الفئة, التصنيف',
    words: `category, document type, doc type, contract type, licence type,
      license type, permit type, policy type, categoría, tipo documento,
      tipo contrato, tipo licencia, نوع المستند, نوع الوثيقة, نوع العقد`,
    fallbacks: 'type, kind, tipo, clase, النوع',
    unless: CODE,
  },
  company: {
    names: `company, company name, legal entity, empresa, compañía, sociedad,
      الشركة, اسم الشركة, المنشأة`,
    fallbacks:
      'entity, business, organisation, organization, razón social, razão social',
  },
  branch: {
    names: 'branch, branch name, sucursal, filial, الفرع, اسم الفرع',
    fallbacks:
      'site, location, office, store, outlet, sede, local, loja, الموقع',
  },
  responsible: {
    names: 'responsible, assigned to, responsable, responsável, المسؤول',
    words: `responsible, assignee, person charge, contract owner, contract manager,
      responsable, encargado, responsável, gestor, مسؤول`,
    fallbacks: 'owner, manager, pic',
  },
  renewalCost: {
    names: `renewal cost, renewal fee, coste renovar, coste renovación,
      costo renovación, custo renovação, تكلفة التجديد, رسوم التجديد`,
    words: `cost, fee, fees, amount, price, premium, value, rent, coste, costo,
      importe, monto, precio, prima, valor, custo, preço, تكلفة, رسوم, مبلغ, قيمة`,
    unless: `${CODE}, ${KIND}, centre, center, unit, coverage, insured, paid,
      residual, centro, unitario, vehículo, asegurado, pagado, pago`,
  },
  currency: {
    names: 'currency, currency code, ccy, moneda, divisa, moeda, العملة',
  },
  reminderDays: {
    names: 'reminder days, días aviso, dias lembrete, أيام التذكير',
    words: 'remind*, recordatorio*, lembrete*, تذكير',
    unless: 'sent, count, enviado*',
  },
  noticeMonths: {
    names: `notice months, notice period months, months notice, meses preaviso,
      preaviso meses, meses aviso prévio, aviso prévio meses, أشهر الإشعار`,
  },
  noticeDays: {
    names: 'notice days, días preaviso, dias aviso prévio, أيام الإشعار',
    words: 'notice, preaviso, aviso prévio, إشعار',
    unless: 'months, weeks, to, until, left, meses, semanas, أشهر',
  },
  autoRenewMonths: {
    names: `renews every months, auto renew months, auto renewal months,
      se renueva cada meses, renova a cada meses, يتجدد كل أشهر`,
  },
  status: {
    names: 'status, estado, estatus, situación, situação, الحالة',
  },
  notes: {
    names: `notes, note, comments, comment, remarks, remark, notas, nota,
      comentarios, observaciones, observación, observações, observação, obs,
      ملاحظات, ملاحظة`,
    words: 'notes, comments, remarks, observaciones, observações, ملاحظات',
    fallbacks:
      'description, details, info, descripción, detalle, descrição, الوصف',
  },
};

export const HEADERS = mapValues(WORDING, lists => mapValues(lists, phrases));

export const PEOPLE = phrases(PERSON);

export const NAME_PARTS = {
  plain: phrases('name, nombre, nombres, nome, الاسم'),
  first: phrases(`first name*, firstname, given name*, forename*, primer nombre,
    nombre pila, primeiro nome, nome próprio, الاسم الأول`),
  middle: phrases(`middle name*, middlename, middle initial, segundo nombre,
    nome meio, الاسم الأوسط, الاسم الثاني, اسم الأب`),
  third: phrases('الاسم الثالث, اسم الجد'),
  family:
    phrases(`last name*, lastname, surname*, family name, apellido, apellidos,
    primer apellido, apellido paterno, apellido 1, sobrenome*, apelido*, último nome,
    nome família, اسم العائلة, العائلة, الاسم الأخير, اللقب, الكنية`),
  secondFamily: phrases('segundo apellido, apellido materno, apellido 2'),
};
