import { joinAlternatives } from '@/domain/pattern';
import { createPhrasePattern } from '@/domain/secrets/phrases';
import type { LabelRule } from '@/domain/secrets/vocabulary/label-rule';

const DATE_AND_PRICE_FORMATS = [
  /\d\d?[ ./-]\d\d?[ ./-](?:19|20)\d\d/, // "12/03/2027"
  /\d\d?[./]\d\d?[./]\d\d/, // "12.03.27"
  /(?:19|20)\d\d(?:[./-]\d\d){1,2}/, // "2027-03-12"
  /20\d\d[/-]20\d\d/, // "2026/2027"
  /\d{1,6}[.,]\d\d/, // "1249.00"
];
const DATE_OR_PRICE = String.raw`${joinAlternatives(DATE_AND_PRICE_FORMATS)}(?![ .-]?\d)`;
const NATIONAL_NUMBER_FORMATS = [
  /[xyz]?-?\d{1,2}\.?\d{3}\.?\d{3}[ -]?[a-z]/, // Spain
  /\d{3}[ -]?\d{3}[ -]?\d{3}/, // Canada
  /\d{3} \d\d \d{4}/, // United States
  /\d{6}-\d{4}/, // Denmark
  /[a-z]{2}(?: ?\d\d){3} ?[a-d]/, // United Kingdom
  /[a-z]{5}\d{4}[a-z]/, // India
  /[a-z]\d{7,12}/, // US driver's licence
];
/** Letters that are printed apart from the digits, and are not a short word. */
const SERIES_PREFIX = String.raw`(?!(?:is|es|e|er|ar|no|nr|n|to|by|in|on|of|at|id) )[a-z]{1,2}[ -]`;

/** Groups of letters and digits with five or more digits in all, a nine-character serial or an Indian PAN. */
const DOCUMENT_NUMBER = new RegExp(
  String.raw`\b(?<![$€£₹+]|[a-z]'|[•*x]{2}[ -]?|\d[.,:/-]|\b\d{1,4} )(?:${SERIES_PREFIX})?(?!${DATE_OR_PRICE})` +
    String.raw`(?=(?:[a-z]{0,6}[ ./-]?\d){5}|(?:[a-z]\d[a-z\d]{7}|[a-z]{5}\d{4}[a-z])\b)[a-z]{0,6}\d[a-z\d]{0,20}` +
    String.raw`(?:[ ./-][a-z]{0,2}\d[a-z\d]{0,12}){0,7}(?:[ -][a-z])?\b(?!:\d)`,
  'g',
);

const HOLDER_CONTEXT = createPhrasePattern(`
  date of birth, birth date, dob, nationality, given name*, geburtsdatum, geburtstag, staatsangehörigkeit,
  date de naissance, nationalité, fecha de nacimiento, nacionalidad, data di nascita, cittadinanza,
  data de nascimento, geboortedatum, data urodzenia, födelsedatum`);
const INVOICE_CONTEXT = createPhrasePattern(`
  invoice, receipt, total*, vat, nonprofit, donation, rechnung*, impressum, gmbh, facture, factura, fatura,
  fattura, iva, faktura`);
const BANK_CODE_CONTEXT = createPhrasePattern(
  'sort code, routing, aba, bsb, ifsc, swift, bic, blz, agência, clearing*, checking, chequing',
);
const BANK_CONTEXT = createPhrasePattern(`
  *bank*, sort, transit, savings, transfer, wire, payee, beneficiary, überweis*, sparkasse, banque,
  virement, banco, banca, transferencia, bonifico, przelew*`);
const BILL_CONTEXT = createPhrasePattern(
  'bill, amount due, electricity, energy, gas, water, broadband, meter, tariff, council tax',
);
const ACCOUNT_NUMBER_LABELS = `
  account number, account no, acct no, kontonummer, kontonr, konto-nr, numéro de compte, número de cuenta,
  número da conta, numero di conto, rekeningnummer, numer konta, numer rachunku, tilinumero, číslo účtu`;
const ACCOUNT_LABELS = 'account, acct, acc, a/c, konto, compte, cuenta, conta, conto';

/** A bill also has an account number, and names a bank as a way to pay. */
function createAccountRules(labels: string, position: LabelRule['position']): LabelRule[] {
  const rule: LabelRule = { type: 'bankAccount', labels, value: DOCUMENT_NUMBER, position };
  return [
    { ...rule, requiredContext: BANK_CODE_CONTEXT },
    { ...rule, requiredContext: BANK_CONTEXT, excludedContext: BILL_CONTEXT },
  ];
}

const PASSPORT_NAMES = `
  passport, reisepass, passeport, pasaporte, passaporte, passaporto, paspoort, paszport, pasaport, паспорт`;
const IDENTITY_DOCUMENT_NAMES = `
  driver's license, drivers license, driver license, driver's licence, drivers licence, driver licence,
  driving licence, driving license, identity card, identification card, id card, national id,
  government of india, residence permit, resident card, social security, national insurance, personalausweis, führerschein,
  aufenthaltstitel, carte d'identité, carte nationale d'identité, permis de conduire, titre de séjour,
  documento nacional de identidad, permiso de conducir, carta d'identità, carta di identità,
  patente di guida, cartão de cidadão, identiteitskaart, rijbewijs, dowód osobisty, prawo jazdy, körkort`;

/** Passport, identity and bank account numbers. */
export const NUMBER_RULES: readonly LabelRule[] = [
  {
    type: 'passportNumber',
    labels: `passport number, passport numbers, passport no, passport nr, passport num, passnummer, pass-nr,
      reisepassnummer, reisepass-nr, numéro de passeport, número de pasaporte, número do passaporte,
      número de passaporte, numero di passaporto, numero del passaporto, numero passaporto, paspoortnummer,
      numer paszportu, passin numero, číslo pasu, номер паспорта`,
    value: DOCUMENT_NUMBER,
    position: 'linked',
  },
  {
    type: 'identityNumber',
    labels: `ssn, itin, my social, your social, social security number, social security no, social insurance number,
      national insurance number, national insurance no, ni number, ni no, nhs number, nhs no,
      medicare number, health card number, pps number, pps no, ppsn, tax file number, tfn, ird number,
      unique taxpayer reference, taxpayer identification number, national id number, identity number,
      identity card number, id card number, personal id number, driver's license number,
      driver license number, driver's licence number, driving licence number, known traveler number,
      alien registration number, uscis number, aadhaar, aadhar, pan card, pan number,
      permanent account number, nric, hkid, emirates id, cnic,
      ausweisnummer, personalausweisnummer, führerscheinnummer, steuer-id, steueridentifikationsnummer,
      steuerliche identifikationsnummer, sozialversicherungsnummer, rentenversicherungsnummer,
      krankenversichertennummer, versichertennummer, sv-nummer, ahv-nummer, ahv-nr, numéro avs,
      sécurité sociale, numéro de sécu, numéro fiscal, registre national, numéro d'assurance sociale,
      número de dni, mi dni, número de nie, mi nie, seguridad social, curp, cédula, tessera sanitaria,
      cpf, niss, número de utente, bsn, burgerservicenummer, rijksregisternummer, pesel, numer dowodu,
      personnummer, samordningsnummer, fødselsnummer, cpr-nummer, cpr-nr, henkilötunnus, kennitala,
      isikukood, asmens kodas, personas kods, rodné číslo, személyi szám, taj szám, cnp, oib, jmbg, emšo,
      kimlik no, kimlik numarası, егн, снилс, αμκα`,
    value: DOCUMENT_NUMBER,
    position: 'linked',
  },
  // These abbreviations are also ordinary words, so the value must have the number's own format.
  {
    type: 'identityNumber',
    labels: 'dni, nie, sin, ni, nino, cpr, pan, dl, dln',
    value: new RegExp(String.raw`\b${joinAlternatives(NATIONAL_NUMBER_FORMATS)}\b`, 'g'),
    position: 'adjacent',
  },
  // A business prints its own tax number on every receipt.
  {
    type: 'identityNumber',
    labels: `tax id, tax number, tax identification number, steuernummer, identifikationsnummer,
      codice fiscale, nif, número de contribuinte, инн, αφμ`,
    value: DOCUMENT_NUMBER,
    position: 'linked',
    excludedContext: INVOICE_CONTEXT,
  },
  {
    type: 'identityNumber',
    labels: `id number, id no, document number, document no, license number, license no, licence number,
      licence no, driver number, personal number, member id, subscriber id`,
    value: DOCUMENT_NUMBER,
    position: 'linked',
    requiredContext: createPhrasePattern(`
      birth, dob, nationality, citizen*, identity, passport, driver*, driving, health plan,
      health insurance, copay, rxbin, rx bin`),
  },
  { type: 'passportNumber', labels: PASSPORT_NAMES, value: DOCUMENT_NUMBER, position: 'adjacent' },
  {
    type: 'passportNumber',
    labels: PASSPORT_NAMES,
    value: /\b(?:[a-z]{1,2}\d{7,8}|\d{9})\b/g,
    position: 'linked',
  },
  {
    type: 'passportNumber',
    labels: PASSPORT_NAMES,
    value: DOCUMENT_NUMBER,
    position: 'following',
    requiredContext: HOLDER_CONTEXT,
  },
  {
    type: 'identityNumber',
    labels: IDENTITY_DOCUMENT_NAMES,
    value: DOCUMENT_NUMBER,
    position: 'adjacent',
  },
  {
    type: 'identityNumber',
    labels: IDENTITY_DOCUMENT_NAMES,
    value: DOCUMENT_NUMBER,
    position: 'following',
    requiredContext: HOLDER_CONTEXT,
  },
  ...createAccountRules(ACCOUNT_NUMBER_LABELS, 'linked'),
  ...createAccountRules(ACCOUNT_LABELS, 'adjacent'),
  {
    type: 'bankAccount',
    labels: 'clabe, cbu, rib, nib',
    value: /\b\d(?: ?\d){17,22}\b/g,
    position: 'adjacent',
  },
];
